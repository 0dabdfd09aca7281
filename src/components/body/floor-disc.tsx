import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Ellipse, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

/** In a 200 x 300 image: the app's own figures, or a scan's stored view. */
const DISCS = {
    figure: { cy: 286, rx: 58, ry: 9 },
    storedView: { cy: 292, rx: 52, ry: 7 },
};

const styles = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFillObject },
});

/** The 3D viewer's floor, for under a 2:3 body image that is fitted into the same parent. */
export function FloorDisc({ image }: { image: keyof typeof DISCS }): ReactNode {
    const { secondaryText } = useUnistyles().theme.colors;
    return (
        <View aria-hidden style={styles.fill}>
            <Svg width="100%" height="100%" viewBox="0 0 200 300">
                <Ellipse
                    cx={100}
                    {...DISCS[image]}
                    fill={secondaryText}
                    fillOpacity={0.16}
                    stroke={secondaryText}
                    strokeOpacity={0.3}
                />
            </Svg>
        </View>
    );
}
