import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { MetricInfoSheet } from '@/components/metrics/metric-info-sheet';
import type { MetricKey } from '@/helpers/metrics';
import { useBaselineScan } from '@/queries/scans';

import { StatCard } from './stat-card';

const ROWS = [
    { size: 'large', metrics: ['weight', 'bodyFat'] },
    { size: 'small', metrics: ['leanMass', 'fatMass', 'waistToHip'] },
] as const;

const styles = StyleSheet.create((theme) => ({
    rows: { gap: theme.space(2) },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
}));

export function StatCards({ scan }: { scan: ReadyScan }): ReactNode {
    const baseline = useBaselineScan();
    const [infoMetric, setInfoMetric] = useState<MetricKey | null>(null);
    return (
        <View style={styles.rows}>
            {ROWS.map(({ size, metrics }) => (
                <View key={size} style={styles.row}>
                    {metrics.map((metric) => (
                        <StatCard
                            key={metric}
                            scan={scan}
                            baseline={baseline ?? scan}
                            metric={metric}
                            size={size}
                            onPress={() => setInfoMetric(metric)}
                        />
                    ))}
                </View>
            ))}
            <MetricInfoSheet scan={scan} metric={infoMetric} onClose={() => setInfoMetric(null)} />
        </View>
    );
}
