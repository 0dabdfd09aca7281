import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Sex } from '@/api/types';
import { Deferred } from '@/components/layout/deferred';
import { MetricInfoSheet } from '@/components/metrics/metric-info-sheet';
import { Text } from '@/components/primitives/text';
import type { MetricKey } from '@/helpers/metrics';

import type { History } from '../history';

import { MetricCard } from './metric-card';

const RATIOS = ['waistToHip', 'waistToHeight'] as const;
const SITE_GROUPS = {
    torso: ['waist', 'hips', 'chest', 'neck'],
    arms: ['leftBicep', 'rightBicep', 'leftForearm', 'rightForearm'],
    legs: ['leftThigh', 'rightThigh', 'leftCalf', 'rightCalf'],
} as const;

const styles = StyleSheet.create((theme) => ({
    heading: { marginTop: theme.space(2) },
}));

export function MetricCards({ history, sex }: { history: History; sex: Sex }): ReactNode {
    const { t } = useTranslation('measure');
    const [infoMetric, setInfoMetric] = useState<MetricKey | null>(null);

    const renderCard = (metric: MetricKey): ReactNode => (
        <MetricCard
            key={metric}
            metric={metric}
            history={history}
            sex={sex}
            onOpenInfo={setInfoMetric}
        />
    );

    const renderGroup = (name: keyof typeof SITE_GROUPS): ReactNode => (
        <>
            <Text role="heading" variant="subheading" style={styles.heading}>
                {t(`groups.${name}`)}
            </Text>
            {SITE_GROUPS[name].map(renderCard)}
        </>
    );

    return (
        <>
            {RATIOS.map(renderCard)}
            {renderGroup('torso')}
            <Deferred>
                {renderGroup('arms')}
                {renderGroup('legs')}
            </Deferred>
            <MetricInfoSheet
                scan={history.latestScan}
                metric={infoMetric}
                onClose={() => setInfoMetric(null)}
            />
        </>
    );
}
