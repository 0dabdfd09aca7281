import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { ErrorNotice } from '@/components/feedback/error-notice';
import { useHealthStoreName } from '@/hooks/use-health-store-name';
import type { HealthStatus } from '@/queries/health';
import { useServices } from '@/services/context';

/** Shows when the remedy for status lies outside the app. */
export function HealthSettingsButton({ status }: { status: HealthStatus }): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'health' });
    const storeName = useHealthStoreName();
    const { healthStore } = useServices();
    const openSettings = useMutation({ mutationFn: () => healthStore.openSettings() });
    const isInstallable = status === 'unavailable' && healthStore.provider === 'healthConnect';

    if (!isInstallable && status !== 'denied' && status !== 'partial') {
        return null;
    }
    return (
        <>
            <ErrorNotice error={openSettings.error} />
            <Button
                label={t(isInstallable ? 'install' : 'openSettings', { storeName })}
                variant="secondary"
                size="small"
                onPress={openSettings.mutate}
            />
        </>
    );
}
