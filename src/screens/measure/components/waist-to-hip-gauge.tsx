import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Sex } from '@/api/types';
import { RANGE_COLORS } from '@/components/metrics/waist-to-hip-badge';
import { WAIST_TO_HIP_LIMITS, type WaistToHipRange } from '@/helpers/waist-to-hip';

/** Puts a boundary between two displayed values, so that a value at a limit is inside its range. */
const BOUNDARY_OFFSET = 0.005;
/** The span drawn for the healthy and the high range, which are both open-ended. */
const OPEN_RANGE_SPAN = 0.14;
const MARKER_SIZE = 20;

const styles = StyleSheet.create((theme) => ({
    gauge: { flexDirection: 'row', alignItems: 'center', height: MARKER_SIZE },
    segment: (range: WaistToHipRange, widthPercent: number) => ({
        flex: widthPercent,
        height: theme.space(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[RANGE_COLORS[range]],
    }),
    middleSegment: { marginHorizontal: theme.space(0.75) },
    marker: (leftPercent: number) => ({
        position: 'absolute',
        left: `${leftPercent}%`,
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        marginLeft: -MARKER_SIZE / 2,
        borderWidth: 3,
        borderRadius: theme.radius.pill,
        borderColor: theme.colors.card,
        backgroundColor: theme.colors.primary,
    }),
}));

/** Marks ratio on the three ranges. It is decorative: the badge beside it names the range. */
export function WaistToHipGauge({ ratio, sex }: { ratio: number; sex: Sex }): ReactNode {
    const { healthy, moderate } = WAIST_TO_HIP_LIMITS[sex];
    const domain = [healthy - OPEN_RANGE_SPAN, moderate + OPEN_RANGE_SPAN];
    const getPercent = scaleLinear(domain, [0, 100]).clamp(true);
    const moderateStart = getPercent(healthy + BOUNDARY_OFFSET);
    const highStart = getPercent(moderate + BOUNDARY_OFFSET);
    return (
        <View aria-hidden style={styles.gauge}>
            <View style={styles.segment('healthy', moderateStart)} />
            <View
                style={[
                    styles.segment('moderate', highStart - moderateStart),
                    styles.middleSegment,
                ]}
            />
            <View style={styles.segment('high', 100 - highStart)} />
            <View style={styles.marker(getPercent(ratio))} />
        </View>
    );
}
