import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { ServerEventName } from '@/services/services';
import { useAccount, useSession } from '@/session/context';
import { useIsOffline } from '@/session/hooks';

/** Refetches queryKey on each eventName. A socket is open only while isEnabled and online. */
export function useRefetchOnEvent(
    eventName: ServerEventName,
    queryKey: QueryKey,
    isEnabled: boolean,
): void {
    const { services, queryClient } = useSession();
    const account = useAccount();
    const isOffline = useIsOffline();
    const handleEvent = useEffectEvent((receivedName: ServerEventName) => {
        if (receivedName === eventName) {
            void queryClient.invalidateQueries({ queryKey });
        }
    });
    useEffect(() => {
        if (!account || !isEnabled || isOffline) {
            return;
        }
        return services.serverEvents.watchEvents(
            () => account.client.getAccessToken(),
            (receivedName) => handleEvent(receivedName),
        );
    }, [account, isEnabled, isOffline, services]);
}
