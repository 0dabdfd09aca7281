import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { ViewerHost } from './viewer-host';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

test.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['file:///cache/files/model.glb', false],
])('loading %s is allowed: %s', (url, isAllowed) => {
    render(<ViewerHost ref={null} html="" onMessage={jest.fn()} onProcessGone={jest.fn()} />);

    const { onShouldStartLoadWithRequest } = screen.UNSAFE_getByType(WebView).props;

    expect(onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
