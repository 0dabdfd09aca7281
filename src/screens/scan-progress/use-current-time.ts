import { useEffect, useState } from 'react';

export const CLOCK_INTERVAL_MS = 250;

/** Returns Date.now(), renewed every CLOCK_INTERVAL_MS. */
export function useCurrentTimeMs(): number {
    const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
    useEffect(() => {
        const intervalId = setInterval(() => setCurrentTimeMs(Date.now()), CLOCK_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, []);
    return currentTimeMs;
}
