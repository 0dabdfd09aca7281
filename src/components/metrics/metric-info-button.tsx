import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/icon-button';
import type { MetricKey } from '@/helpers/metrics';

interface MetricInfoButtonProps {
    metric: MetricKey;
    onPress(metric: MetricKey): void;
}

export function MetricInfoButton({ metric, onPress }: MetricInfoButtonProps): ReactNode {
    const { t } = useTranslation(['measure', 'metrics']);
    return (
        <IconButton
            icon={Info}
            label={t('info.open', { metric: t(`metrics:labels.${metric}`) })}
            variant="plain"
            onPress={() => onPress(metric)}
        />
    );
}
