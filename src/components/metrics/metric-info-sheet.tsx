import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan } from '@/api/types';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/primitives/text';
import { ValueText } from '@/components/primitives/value-text';
import { getUnitKind, isSite, type MetricKey } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/queries/profile';

import { MetricDetails } from './metric-details';
import { WaistToHipBadge } from './waist-to-hip-badge';

const styles = StyleSheet.create((theme) => ({
    valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space(3) },
}));

interface MetricInfoSheetProps {
    scan: ReadyScan;
    /** null closes the sheet. */
    metric: MetricKey | null;
    onClose(): void;
}

/** Shows one metric of scan and explains it. */
export function MetricInfoSheet({
    scan,
    metric: openMetric,
    onClose,
}: MetricInfoSheetProps): ReactNode {
    const { t } = useTranslation(['measure', 'metrics']);
    const formatter = useFormatter();
    const profile = useProfile();

    // The last metric stays rendered during the closing animation.
    const [metric, setMetric] = useState(openMetric);
    if (openMetric !== null && openMetric !== metric) {
        setMetric(openMetric);
    }
    if (metric === null || !profile) {
        return null;
    }

    const label = t(`metrics:labels.${metric}`);
    const title = getUnitKind(metric) === 'ratio' ? t('info.ratioTitle', { metric: label }) : label;
    return (
        <Sheet title={title} isOpen={openMetric !== null} onClose={onClose}>
            <View style={styles.valueRow}>
                <ValueText
                    variant="hero"
                    value={formatter.formatScanValue(scan, metric)}
                    unit={formatter.getUnit(metric)}
                />
                {metric === 'waistToHip' && <WaistToHipBadge ratio={scan.waistToHip} />}
            </View>
            <Text color="secondaryText">{t(`info.descriptions.${metric}`)}</Text>
            <MetricDetails metric={metric} sex={profile.sex} />
            {metric !== 'weight' && (
                <Text variant="footnote" color="secondaryText">
                    {t(isSite(metric) ? 'info.tapeNote' : 'info.disclaimer')}
                </Text>
            )}
        </Sheet>
    );
}
