import { AccessibilityInfo } from 'react-native';

import { screenReader } from './screen-reader';

test('an announcement does not interrupt the previous one', () => {
    screenReader.announceMessage('Enter your name.');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Enter your name.',
        { queue: true },
    );
});
