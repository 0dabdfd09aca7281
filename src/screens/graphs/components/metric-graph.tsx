import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { SegmentedControl } from '@/components/buttons/segmented-control';
import { Card } from '@/components/primitives/card';
import { getCurrentDate } from '@/helpers/dates';
import type { MetricKey } from '@/helpers/metrics';
import { createSeries } from '@/helpers/series';
import { useFormatter } from '@/hooks/use-formatter';
import { useBaselineScan } from '@/queries/scans';
import { useSessionMode } from '@/session/hooks';

import { filterScansByRange, type Range, RANGES } from '../ranges';

import { ChartPlaceholder } from './chart-placeholder';
import { GraphHeader } from './graph-header';
import { LineChart } from './line-chart';
import { RangeStatistics } from './range-statistics';

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(3) },
}));

interface MetricGraphProps {
    metric: MetricKey;
    /** Every ready scan, newest first. */
    scans: ReadyScan[];
    latestScan: ReadyScan;
}

export function MetricGraph({ metric, scans, latestScan }: MetricGraphProps): ReactNode {
    const { t } = useTranslation('graphs');
    const formatter = useFormatter();
    const baselineScan = useBaselineScan();
    const [range, setRange] = useState<Range>('all');

    // A sample gets no new scans, so ranges that ended today would become empty over time.
    const endDate = useSessionMode() === 'sample' ? latestScan.localDate : getCurrentDate();
    const series = useMemo(
        () => createSeries(filterScansByRange(scans, range, endDate), metric, formatter),
        [scans, range, endDate, metric, formatter],
    );
    const baselinePoint = useMemo(
        () => baselineScan && createSeries([baselineScan], metric, formatter)[0],
        [baselineScan, metric, formatter],
    );
    const hasSeveralScans = scans.length > 1;
    const hasLine = series.length > 1;

    return (
        <>
            <Card style={styles.card}>
                <GraphHeader metric={metric} latestScan={latestScan} firstScan={series[0]?.scan} />
                {hasLine ? (
                    <LineChart series={series} baselinePoint={baselinePoint} metric={metric} />
                ) : (
                    <ChartPlaceholder
                        hasOlderScans={hasSeveralScans}
                        onShowAll={() => setRange('all')}
                    />
                )}
            </Card>
            {hasSeveralScans && (
                <SegmentedControl<Range>
                    label={t('range')}
                    options={RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }))}
                    value={range}
                    onChange={setRange}
                />
            )}
            {hasLine && <RangeStatistics series={series} metric={metric} />}
        </>
    );
}
