import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { Divider } from '@/components/primitives/divider';
import { Text } from '@/components/primitives/text';
import type { MetricKey } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';

import type { History } from '../history';

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: theme.space(2),
        paddingVertical: theme.space(2),
    },
    date: { flexShrink: 1 },
}));

interface HistoryRowsProps {
    metric: MetricKey;
    history: History;
}

export function HistoryRows({ metric, history }: HistoryRowsProps): ReactNode {
    const { t } = useTranslation(['measure', 'metrics', 'common']);
    const formatter = useFormatter();
    const getRowLabel = ({ id, localDate }: ReadyScan): string =>
        id === history.baselineScanId ? t('common:baseline') : formatter.formatShortDate(localDate);

    return (
        <View role="list" aria-label={t('card.history', { metric: t(`metrics:labels.${metric}`) })}>
            {history.rowScans.map((scan, index) => (
                <Fragment key={scan.id}>
                    {index > 0 && <Divider />}
                    <View accessible role="listitem" style={styles.row}>
                        <Text variant="caption" color="secondaryText" style={styles.date}>
                            {getRowLabel(scan)}
                        </Text>
                        <Text variant="captionStrong" isTabular>
                            {formatter.formatScanValue(scan, metric)}
                        </Text>
                    </View>
                </Fragment>
            ))}
        </View>
    );
}
