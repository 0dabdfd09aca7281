import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import type { MetricKey } from '@/helpers/metrics';
import type { SeriesPoint } from '@/helpers/series';
import { useFormatter } from '@/hooks/use-formatter';

const styles = StyleSheet.create((theme, runtime) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
    statistic: {
        flexGrow: 1,
        flexBasis: theme.space(16) * runtime.fontScale,
        alignItems: 'center',
    },
}));

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
    return (
        <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.statistic}>
            <Text variant="subheading">{value}</Text>
            <Text variant="footnote" color="secondaryText">
                {label}
            </Text>
        </View>
    );
}

interface RangeStatisticsProps {
    series: SeriesPoint[];
    metric: MetricKey;
}

export function RangeStatistics({ series, metric }: RangeStatisticsProps): ReactNode {
    const { t } = useTranslation('graphs');
    const { formatValue } = useFormatter();
    const values = series.map(({ value }) => value);
    return (
        <View style={styles.row}>
            <Statistic label={t('highest')} value={formatValue(Math.max(...values), metric)} />
            <Statistic label={t('lowest')} value={formatValue(Math.min(...values), metric)} />
            <Statistic label={t('scanCount')} value={String(series.length)} />
        </View>
    );
}
