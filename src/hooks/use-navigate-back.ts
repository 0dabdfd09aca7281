import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';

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

/** Goes back after the render in which isSuccess becomes true, so UnsavedChangesGuard is off. */
export function useNavigateBackOnSuccess(isSuccess: boolean): void {
    const navigateBack = useNavigateBack();

    useEffect(() => {
        if (isSuccess) {
            navigateBack();
        }
    }, [isSuccess, navigateBack]);
}
