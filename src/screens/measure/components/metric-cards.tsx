import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Sex } from '@/api/types';
import { MetricInfoSheet } from '@/components/metrics/metric-info-sheet';
import { Text } from '@/components/primitives/text';
import type { MetricKey } from '@/helpers/metrics';

import type { History } from '../history';

import { MetricCard } from './metric-card';

const RATIOS = ['waistToHip', 'waistToHeight'] as const;
const SITE_GROUPS = [
    { name: 'torso', sites: ['waist', 'hips', 'chest', 'neck'] },
    { name: 'arms', sites: ['leftBicep', 'rightBicep', 'leftForearm', 'rightForearm'] },
    { name: 'legs', sites: ['leftThigh', 'rightThigh', 'leftCalf', 'rightCalf'] },
] as const;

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

    return (
        <>
            {RATIOS.map(renderCard)}
            {SITE_GROUPS.map(({ name, sites }) => (
                <Fragment key={name}>
                    <Text role="heading" variant="subheading" style={styles.heading}>
                        {t(`groups.${name}`)}
                    </Text>
                    {sites.map(renderCard)}
                </Fragment>
            ))}
            <MetricInfoSheet
                scan={history.latestScan}
                metric={infoMetric}
                onClose={() => setInfoMetric(null)}
            />
        </>
    );
}
