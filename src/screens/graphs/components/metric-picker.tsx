import { type ReactNode, useEffect, useRef, useState } from 'react';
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
    const [chipCenters, setChipCenters] = useState<Partial<Record<MetricKey, number>>>({});
    const scrollOffset = Math.max((chipCenters[selectedMetric] ?? 0) - windowWidth / 2, 0);

    useEffect(() => {
        scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
    }, [scrollOffset, isMotionReduced]);

    function storeChipCenter(metric: MetricKey, { x, width }: LayoutRectangle): void {
        setChipCenters((centers) => ({ ...centers, [metric]: x + width / 2 }));
    }

    return (
        <ChipScroller ref={scrollViewRef} label={t('metric')}>
            {METRIC_KEYS.map((metric) => (
                <View
                    key={metric}
                    onLayout={({ nativeEvent }) => storeChipCenter(metric, nativeEvent.layout)}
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
