import { router } from 'expo-router';
import { useCallback } from 'react';

import { useSessionMode } from '@/session/hooks';

export function useHomePath(): '/welcome' | '/' {
    return useSessionMode() === 'signedOut' ? '/welcome' : '/';
}

/** Returns a function that goes back, or home when a deep link left no history. */
export function useNavigateBack(): () => void {
    const homePath = useHomePath();
    return useCallback(() => {
        if (router.canGoBack()) {
            router.back();
        } else {
            router.replace(homePath);
        }
    }, [homePath]);
}
