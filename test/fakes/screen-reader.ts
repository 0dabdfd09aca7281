import type { ScreenReader } from '@/services/services';

export class FakeScreenReader implements ScreenReader {
    readonly announcements: string[] = [];
    /** The label or text of the element that last received the focus. */
    focusedName: string | undefined;

    announceMessage(message: string): void {
        this.announcements.push(message);
    }

    // Under Jest, a ref holds the mock component's instance.
    moveFocus({ props }): void {
        this.focusedName = props.accessibilityLabel ?? props.children;
    }
}
