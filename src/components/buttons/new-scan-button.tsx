import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline, useSessionMode } from '@/session/hooks';

import { Button } from './button';

/** The next action of an empty state. It is disabled offline and hidden in sample mode. */
export function NewScanButton({ isFirstScan }: { isFirstScan: boolean }): ReactNode {
    const { t } = useTranslation('scans');
    const isOffline = useIsOffline();
    const sessionMode = useSessionMode();
    if (sessionMode !== 'account') {
        return null;
    }
    return (
        <Button
            label={t(isFirstScan ? 'empty.start' : 'newScan')}
            isDisabled={isOffline}
            onPress={() => router.navigate('/scan/new')}
        />
    );
}
