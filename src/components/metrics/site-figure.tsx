import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { Sex, Site } from '@/api/types';
import { Figure } from '@/components/body/figure';
import siteEndpoints from '@assets/figures/sites.json';

const FIGURE_SIZE = { width: 192, height: 288 };
/** The offset of a curve's control point, as a fraction of the distance between its endpoints. */
const CURVATURE = 0.2;

const styles = StyleSheet.create({
    frame: { ...FIGURE_SIZE },
    overlay: { position: 'absolute' },
});

/** Returns the front half of a contour. sites.json has its endpoints as fractions of the image. */
function createContourPath(sex: Sex, site: Site): string {
    const { left, right } = siteEndpoints[sex][site];
    const { width, height } = FIGURE_SIZE;
    const deltaX = (right.x - left.x) * width;
    const deltaY = (right.y - left.y) * height;
    const controlX = deltaX / 2 - deltaY * CURVATURE;
    const controlY = deltaY / 2 + deltaX * CURVATURE;
    return `M${left.x * width},${left.y * height} q${controlX},${controlY} ${deltaX},${deltaY}`;
}

/** A decorative body, seen from the front, with the contour of site. */
export function SiteFigure({ sex, site }: { sex: Sex; site: Site }): ReactNode {
    const { colors } = useUnistyles().theme;
    const path = createContourPath(sex, site);
    return (
        <View aria-hidden style={styles.frame}>
            <Figure sex={sex} />
            <View style={styles.overlay}>
                <Svg {...FIGURE_SIZE} fill="none" strokeLinecap="round">
                    <Path d={path} stroke={colors.accent} strokeOpacity={0.25} strokeWidth={24} />
                    <Path d={path} stroke={colors.onAccent} strokeOpacity={0.55} strokeWidth={5} />
                    <Path d={path} stroke={colors.accent} strokeWidth={3} />
                </Svg>
            </View>
        </View>
    );
}
