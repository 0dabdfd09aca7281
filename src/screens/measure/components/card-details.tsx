import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { isSite, type MetricKey } from '@/helpers/metrics';

import type { History } from '../history';

import { CrossSection } from './cross-section';
import { HistoryRows } from './history-rows';

const styles = StyleSheet.create((theme) => ({
    details: { gap: theme.space(3), paddingVertical: theme.space(1) },
    columns: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: theme.space(4),
    },
    crossSection: {
        flexGrow: 1,
        flexBasis: theme.space(38),
        alignItems: 'center',
        gap: theme.space(3),
    },
    rows: { flexGrow: 2, flexShrink: 1, minWidth: theme.space(30) },
}));

interface CardDetailsProps {
    metric: MetricKey;
    history: History;
}

/** The expanded part of a card. Its two columns stack when they do not fit side by side. */
export function CardDetails({ metric, history }: CardDetailsProps): ReactNode {
    const { t } = useTranslation('measure');
    return (
        <View style={styles.details}>
            <View style={styles.columns}>
                {isSite(metric) && (
                    <View style={styles.crossSection}>
                        <CrossSection site={metric} history={history} />
                    </View>
                )}
                <View style={styles.rows}>
                    <HistoryRows metric={metric} history={history} />
                </View>
            </View>
            <Button
                label={t('card.viewGraph')}
                icon={ChartLine}
                variant="secondary"
                size="small"
                onPress={() => router.navigate({ pathname: '/graphs', params: { metric } })}
            />
        </View>
    );
}
