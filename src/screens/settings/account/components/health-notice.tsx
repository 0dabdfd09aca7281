import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import type { HealthStatus } from '@/queries/health';
import { useServices } from '@/services/context';
import type { HealthMetric } from '@/services/health-store';

interface HealthNoticeProps {
    status: HealthStatus;
    missingMetrics: HealthMetric[];
}

/** Explains a status that limits sharing, and its remedy. */
export function HealthNotice({ status, missingMetrics }: HealthNoticeProps): ReactNode {
    const { t } = useTranslation(['settings', 'metrics']);
    const { provider } = useServices().healthStore;
    const steps = t(`health.permissionSteps.${provider}`);
    const metrics = missingMetrics.map((metric) => t(`metrics:labels.${metric}`)).join(', ');

    switch (status) {
        case 'unavailable':
            return <Notice severity="info" message={t(`health.unavailable.${provider}`)} />;
        case 'denied':
            return <Notice severity="warning" message={t('health.denied', { steps })} />;
        case 'revoked':
            return <Notice severity="warning" message={t('health.revoked')} />;
        case 'partial':
            return <Notice severity="info" message={t('health.partial', { metrics, steps })} />;
        default:
            return null;
    }
}
