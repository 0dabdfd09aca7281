import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOffline, useSessionMode } from '@/session/hooks';

import { Button } from './button';

/** The next action of an empty state. It is disabled offline and hidden in sample mode. */
export function NewScanButton({ label }: { label: string }): ReactNode {
    const isOffline = useIsOffline();
    const sessionMode = useSessionMode();
    if (sessionMode !== 'account') {
        return null;
    }
    return (
        <Button label={label} isDisabled={isOffline} onPress={() => router.navigate('/scan/new')} />
    );
}
