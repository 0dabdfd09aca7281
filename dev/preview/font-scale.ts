import { Dimensions } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

function getFontScale(): number {
    return Number(document.documentElement.dataset.fontScale ?? 1);
}

/**
 * Reports the root element's data-font-scale as the system's font scale, from the next resize on.
 * In a browser, React Native and Unistyles both report a constant 1.
 */
export function overrideFontScale(): void {
    Object.defineProperty(UnistylesRuntime, 'fontScale', { get: getFontScale });
    Dimensions.addEventListener('change', ({ window }) => {
        window.fontScale = getFontScale();
    });
}
