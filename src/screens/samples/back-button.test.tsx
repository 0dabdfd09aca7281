import { BackHandler, Platform } from 'react-native';

import { renderApp } from '@test/render-app';

test('Android’s back button leaves a sample instead of the app', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderApp({ mode: 'sample' });
    const handlers = addEventListener.mock.calls.map(([, handler]) => handler);

    // As in React Native, the last handler runs first, and true ends the dispatch.
    await app.runAction(() => handlers.findLast((handler) => handler()));

    expect(app.getPathname()).toBe('/welcome');
});
