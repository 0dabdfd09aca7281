import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 375;

/** Returns true when a narrow screen or large text leaves little room in a row. */
export function useIsCompactLayout(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MINIMUM_REGULAR_WIDTH;
}
