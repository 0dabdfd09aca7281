import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, type ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/buttons/chip';
import { ChipScroller } from '@/components/buttons/chip-scroller';
import { METRIC_KEYS, type MetricKey } from '@/helpers/metrics';

interface MetricPickerProps {
    selectedMetric: MetricKey;
    onSelect(metric: MetricKey): void;
}

/** A chip for each metric. The selected one scrolls into view, because a link can select it. */
export function MetricPicker({ selectedMetric, onSelect }: MetricPickerProps): ReactNode {
    const { t } = useTranslation(['graphs', 'metrics']);
    const windowWidth = useWindowDimensions().width;
    const isMotionReduced = useReducedMotion();
    const scrollViewRef = useRef<ScrollView>(null);
    const chipCentersRef = useRef(new Map<MetricKey, number>());

    const centerSelectedChip = useCallback(() => {
        const chipCenter = chipCentersRef.current.get(selectedMetric) ?? 0;
        const x = Math.max(chipCenter - windowWidth / 2, 0);
        scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
    }, [selectedMetric, windowWidth, isMotionReduced]);

    useEffect(centerSelectedChip, [centerSelectedChip]);

    function handleChipLayout(metric: MetricKey, { x, width }: LayoutRectangle): void {
        chipCentersRef.current.set(metric, x + width / 2);
        if (metric === selectedMetric) {
            centerSelectedChip();
        }
    }

    return (
        <ChipScroller ref={scrollViewRef} label={t('metric')}>
            {METRIC_KEYS.map((metric) => (
                <View
                    key={metric}
                    onLayout={({ nativeEvent }) => handleChipLayout(metric, nativeEvent.layout)}
                >
                    <Chip
                        label={t(`metrics:labels.${metric}`)}
                        isSelected={metric === selectedMetric}
                        onPress={() => onSelect(metric)}
                    />
                </View>
            ))}
        </ChipScroller>
    );
}
