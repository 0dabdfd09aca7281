import { useRef } from 'react';

import { hasErrorCode } from '@/api/errors';
import { usePairScanner } from '@/queries/scanner';
import { useServices } from '@/services/context';

import type { WifiCredentials } from './wifi-schema';

/** Returns a function that sends credentials to the scanner and redeems its claim token. */
export function useProvisioning(deviceId: string): (credentials: WifiCredentials) => Promise<void> {
    const { scannerLink } = useServices();
    const pairScanner = usePairScanner();
    // A provisioned scanner has left setup mode, so a retry after a failed request reuses its token.
    const claimRef = useRef<(WifiCredentials & { claimToken: string }) | null>(null);

    async function getClaimToken({ ssid, password }: WifiCredentials): Promise<string> {
        const claim = claimRef.current;
        if (claim?.ssid === ssid && claim.password === password) {
            return claim.claimToken;
        }
        if ((await scannerLink.getStatus()) === 'disconnected') {
            await scannerLink.connectDevice(deviceId);
        }
        const claimToken = await scannerLink.sendWifi(ssid, password);
        claimRef.current = { ssid, password, claimToken };
        return claimToken;
    }

    return async (credentials) => {
        const claimToken = await getClaimToken(credentials);
        try {
            await pairScanner.mutateAsync({ claimToken, bleId: deviceId });
        } catch (error) {
            if (hasErrorCode(error, 'invalid_claim_token')) {
                claimRef.current = null;
            }
            throw error;
        }
    };
}
