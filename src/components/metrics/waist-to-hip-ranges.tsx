import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Sex } from '@/api/types';
import { Text } from '@/components/primitives/text';
import type { Formatter } from '@/helpers/formatter';
import {
    WAIST_TO_HIP_LIMITS,
    WAIST_TO_HIP_RANGES,
    type WaistToHipRange,
} from '@/helpers/waist-to-hip';
import { useFormatter } from '@/hooks/use-formatter';
import { useSampleMode } from '@/session/hooks';

import { RANGE_COLORS } from './waist-to-hip-badge';

const RATIO_STEP = 0.01;

/** Above this font scale, the limits take a full line below the range name. */
const MAXIMUM_INLINE_FONT_SCALE = 1.2;

const styles = StyleSheet.create((theme, runtime) => ({
    header: { flexDirection: 'row', paddingBottom: theme.space(2) },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingVertical: theme.space(3),
        borderTopWidth: 1,
        borderTopColor: theme.colors.control,
    },
    name: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space(2) },
    dot: (range: WaistToHipRange) => ({
        width: theme.space(2.5),
        height: theme.space(2.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[RANGE_COLORS[range]],
    }),
    limits: {
        width: runtime.fontScale > MAXIMUM_INLINE_FONT_SCALE ? '100%' : '64%',
        flexDirection: 'row',
        alignItems: 'center',
    },
    cell: { flex: 1, textAlign: 'right' },
    otherHeader: {
        width: runtime.fontScale > MAXIMUM_INLINE_FONT_SCALE ? '50%' : '32%',
        textAlign: 'right',
    },
}));

function formatLimits(range: WaistToHipRange, sex: Sex, formatter: Formatter): string {
    const { healthy, moderate } = WAIST_TO_HIP_LIMITS[sex];
    const formatRatio = (ratio: number): string => formatter.formatValue(ratio, 'waistToHip');
    switch (range) {
        case 'healthy':
            return `≤ ${formatRatio(healthy)}`;
        case 'moderate':
            return `${formatRatio(healthy + RATIO_STEP)}–${formatRatio(moderate)}`;
        case 'high':
            return `≥ ${formatRatio(moderate + RATIO_STEP)}`;
    }
}

/** A table of both sexes' ranges. The column for sex comes first and is marked. */
export function WaistToHipRanges({ sex }: { sex: Sex }): ReactNode {
    const { t } = useTranslation('measure');
    const formatter = useFormatter();
    const { sample } = useSampleMode();
    const otherSex = sex === 'female' ? 'male' : 'female';
    const otherGroup = t(`ranges.${otherSex}`);
    const ownGroup = t('ranges.ownColumn', {
        group: t(`ranges.${sex}`),
        name: sample?.displayName ?? t('ranges.you'),
    });

    function renderRow(range: WaistToHipRange): ReactNode {
        const ownLimits = formatLimits(range, sex, formatter);
        const otherLimits = formatLimits(range, otherSex, formatter);
        const rangeName = t(`ranges.${range}`);
        const cells = { range: rangeName, ownGroup, ownLimits, otherGroup, otherLimits };
        return (
            <View
                key={range}
                accessible
                role="group"
                aria-label={t('ranges.rowLabel', cells)}
                style={styles.row}
            >
                <View style={styles.name}>
                    <View style={styles.dot(range)} />
                    <Text>{rangeName}</Text>
                </View>
                <View style={styles.limits}>
                    <Text variant="label" isTabular style={styles.cell}>
                        {ownLimits}
                    </Text>
                    <Text variant="caption" color="secondaryText" isTabular style={styles.cell}>
                        {otherLimits}
                    </Text>
                </View>
            </View>
        );
    }

    return (
        <View>
            <View aria-hidden style={styles.header}>
                <Text variant="footnoteStrong" style={styles.cell}>
                    {ownGroup}
                </Text>
                <Text variant="footnote" color="secondaryText" style={styles.otherHeader}>
                    {otherGroup}
                </Text>
            </View>
            {WAIST_TO_HIP_RANGES.map(renderRow)}
        </View>
    );
}
