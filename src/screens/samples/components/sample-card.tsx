import dayjs from 'dayjs';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan, SampleProfile } from '@/api/types';
import { FloorDisc } from '@/components/body/floor-disc';
import { ScanImage } from '@/components/body/scan-image';
import { Badge } from '@/components/primitives/badge';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { MetricKey } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';
import { useSampleScans } from '@/queries/samples';

export const SAMPLE_CARD_HEIGHT = 192;

const styles = StyleSheet.create((theme) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: SAMPLE_CARD_HEIGHT,
        paddingRight: theme.space(4),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    figure: {
        width: '38%',
        height: SAMPLE_CARD_HEIGHT,
        marginTop: -theme.space(3),
        marginBottom: theme.space(3),
    },
    details: { flex: 1, paddingVertical: theme.space(5) },
    highlight: { flexDirection: 'row', marginTop: theme.space(3) },
}));

const HIGHLIGHT_METRICS: Record<SampleProfile['goal'], MetricKey> = {
    losing_fat: 'waist',
    building_muscle: 'chest',
    getting_back_in_shape: 'weight',
};

interface HistorySummaryProps {
    sample: SampleProfile;
    firstScan: ReadyScan;
    latestScan: ReadyScan;
}

function HistorySummary({ sample, firstScan, latestScan }: HistorySummaryProps): ReactNode {
    const { t } = useTranslation(['samples', 'metrics']);
    const { getDelta, formatDeltaWithUnit } = useFormatter();
    const metric = HIGHLIGHT_METRICS[sample.goal];
    const delta = formatDeltaWithUnit(getDelta(firstScan, latestScan, metric), metric);
    const monthCount = Math.round(
        dayjs(latestScan.localDate).diff(firstScan.localDate, 'month', true),
    );
    return (
        <>
            <Text variant="caption" color="secondaryText">
                {t('period', { scanCount: sample.scanIds.length, count: monthCount })}
            </Text>
            <View style={styles.highlight}>
                <Badge label={t('highlight', { metric: t(`metrics:labels.${metric}`), delta })} />
            </View>
        </>
    );
}

interface SampleCardProps {
    sample: SampleProfile;
    onPress(): void;
}

export function SampleCard({ sample, onPress }: SampleCardProps): ReactNode {
    const { t } = useTranslation('samples');
    const { data: scans } = useSampleScans(sample.id);
    const latestScan = scans?.at(0);
    const firstScan = scans?.at(-1);
    return (
        <Touchable onPress={onPress} style={styles.card}>
            <View style={styles.figure}>
                <FloorDisc image="storedView" />
                {latestScan && <ScanImage scan={latestScan} name="front.webp" />}
            </View>
            <View style={styles.details}>
                <Text variant="heading">{sample.displayName}</Text>
                <Text variant="caption">{t(`goals.${sample.goal}`)}</Text>
                {firstScan && latestScan && (
                    <HistorySummary sample={sample} firstScan={firstScan} latestScan={latestScan} />
                )}
            </View>
            <Icon icon={ChevronRight} color="secondaryText" />
        </Touchable>
    );
}
