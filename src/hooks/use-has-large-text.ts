import { useWindowDimensions } from 'react-native';

/** At the default text size, a long word beside a picture needs a screen this wide. */
const MINIMUM_SIDE_BY_SIDE_WIDTH = 240;

/** Returns true when the text is so large that it needs the whole width of its row. */
export function useHasLargeText(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MINIMUM_SIDE_BY_SIDE_WIDTH;
}
