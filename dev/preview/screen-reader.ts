import type { ScreenReader } from '@/services/services';

/** Logs announcements, and moves the keyboard focus in place of a screen reader's. */
export const screenReader: ScreenReader = {
    announceMessage: (message) => console.info(`screenReader.announceMessage: ${message}`),
    moveFocus(element) {
        if (element instanceof HTMLElement) {
            if (!element.hasAttribute('tabindex')) {
                element.tabIndex = -1;
                element.style.outline = 'none';
            }
            element.focus({ preventScroll: true });
        }
    },
};
