import type { Scanner } from '@/api/types';

export type Readiness = 'phoneOffline' | 'scannerOffline' | 'noWeight' | 'ready';

/** Returns the first unmet condition for a capture, or ready. */
export function getReadiness(scanner: Scanner, isPhoneOffline: boolean): Readiness {
    if (isPhoneOffline) {
        return 'phoneOffline';
    }
    if (scanner.status !== 'online') {
        return 'scannerOffline';
    }
    return scanner.weightKg === null ? 'noWeight' : 'ready';
}
