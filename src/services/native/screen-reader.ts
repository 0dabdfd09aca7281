import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../services';

export const screenReader: ScreenReader = {
    announceMessage: (message) =>
        AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
