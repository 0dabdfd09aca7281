import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { NewScanButton } from '@/components/buttons/new-scan-button';
import { EmptyState } from '@/components/feedback/empty-state';

import { CHART_HEIGHT } from '../chart-layout';

import { GraphIllustration } from './graph-illustration';

const styles = StyleSheet.create((theme) => ({
    // As tall as the chart and its legend, so that the range control below does not move.
    placeholder: { minHeight: CHART_HEIGHT + theme.space(7), paddingTop: theme.space(2) },
}));

interface ChartPlaceholderProps {
    /** True if a longer range has enough scans for a line. */
    hasOlderScans: boolean;
    onShowAll(): void;
}

/** Replaces the chart when its range has fewer than two scans. */
export function ChartPlaceholder({ hasOlderScans, onShowAll }: ChartPlaceholderProps): ReactNode {
    const { t } = useTranslation('graphs');
    const state = hasOlderScans ? 'shortRange' : 'oneScan';
    return (
        <View style={styles.placeholder}>
            <EmptyState
                illustration={<GraphIllustration />}
                title={t(`${state}.title`)}
                message={t(`${state}.message`)}
            >
                {hasOlderScans ? (
                    <Button label={t('shortRange.action')} onPress={onShowAll} />
                ) : (
                    <NewScanButton isFirstScan={false} />
                )}
            </EmptyState>
        </View>
    );
}
