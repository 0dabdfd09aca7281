import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { MetricInfoButton } from '@/components/metrics/metric-info-button';
import { MetricInfoSheet } from '@/components/metrics/metric-info-sheet';
import { DeltaText } from '@/components/primitives/delta-text';
import { Text } from '@/components/primitives/text';
import { ValueText } from '@/components/primitives/value-text';
import type { MetricKey } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';

const styles = StyleSheet.create((theme) => ({
    header: { flexDirection: 'row' },
    texts: { flex: 1 },
    infoButton: { marginTop: -theme.space(2.5), marginRight: -theme.space(2.5) },
}));

interface GraphHeaderProps {
    metric: MetricKey;
    latestScan: ReadyScan;
    /** The first scan of the range, if it has one. */
    firstScan: ReadyScan | undefined;
}

/** The latest value and its change over the range. */
export function GraphHeader({ metric, latestScan, firstScan }: GraphHeaderProps): ReactNode {
    const { t } = useTranslation(['graphs', 'metrics']);
    const formatter = useFormatter();
    const [infoMetric, setInfoMetric] = useState<MetricKey | null>(null);

    function renderDelta(fromScan: ReadyScan): ReactNode {
        const delta = formatter.getDelta(fromScan, latestScan, metric);
        const label = t('changeSince', {
            delta: formatter.formatDeltaWithUnit(delta, metric),
            date: formatter.formatShortDate(fromScan.localDate),
        });
        return <DeltaText delta={delta} label={label} variant="captionStrong" />;
    }

    return (
        <View style={styles.header}>
            <View accessible style={styles.texts}>
                <Text variant="caption" color="secondaryText">
                    {t(`metrics:labels.${metric}`)}
                </Text>
                <ValueText
                    variant="hero"
                    value={formatter.formatScanValue(latestScan, metric)}
                    unit={formatter.getUnit(metric)}
                />
                {firstScan && firstScan !== latestScan ? (
                    renderDelta(firstScan)
                ) : (
                    <Text variant="caption" color="secondaryText">
                        {t('latestScan', { date: formatter.formatShortDate(latestScan.localDate) })}
                    </Text>
                )}
            </View>
            <View style={styles.infoButton}>
                <MetricInfoButton metric={metric} onPress={setInfoMetric} />
            </View>
            <MetricInfoSheet
                scan={latestScan}
                metric={infoMetric}
                onClose={() => setInfoMetric(null)}
            />
        </View>
    );
}
