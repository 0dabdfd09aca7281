import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type {
    AccountDeletion,
    AuthSession,
    LogInRequest,
    SampleProfile,
    SignUpRequest,
} from '@/api/types';

import { useSession, useSessionState } from './context';

interface SampleMode {
    sample: SampleProfile | null;
    enterSample(sample: SampleProfile): void;
    exitSample(): void;
}

export function useSessionMode(): 'signedOut' | 'account' | 'sample' {
    return useSessionState(({ account, sample }) => {
        if (sample) {
            return 'sample';
        }
        return account ? 'account' : 'signedOut';
    });
}

export function useIsOffline(): boolean {
    return useStore(useSession().connectivity.store, (state) => state.isOffline);
}

export function useIsSessionExpired(): boolean {
    return useSessionState((state) => state.isSessionExpired);
}

export function useSampleMode(): SampleMode {
    const { store } = useSession();
    return {
        sample: useSessionState((state) => state.sample),
        enterSample: useCallback((sample: SampleProfile) => store.setState({ sample }), [store]),
        exitSample: useCallback(() => store.setState({ sample: null }), [store]),
    };
}

/** isSetupPending becomes true together with the mode, for an account with no scanner or scan. */
export function useSetupPrompt(): { isSetupPending: boolean; clearSetupPrompt(): void } {
    const { store } = useSession();
    return {
        isSetupPending: useSessionState((state) => state.isSetupPending),
        clearSetupPrompt: useCallback(() => store.setState({ isSetupPending: false }), [store]),
    };
}

export function useSignUp(): UseMutationResult<void, Error, SignUpRequest> {
    const session = useSession();
    return useMutation({
        mutationFn: async (request) => {
            const response = await session.publicHttp.post<AuthSession>('/auth/signup', request);
            await session.openNewAccount(response.data);
        },
    });
}

export function useLogIn(): UseMutationResult<void, Error, LogInRequest> {
    const session = useSession();
    return useMutation({
        mutationFn: async (request) => {
            const response = await session.publicHttp.post<AuthSession>('/auth/login', request);
            await session.openAccount(response.data);
        },
    });
}

export function useLogOut(): UseMutationResult<void, Error, void> {
    const session = useSession();
    return useMutation({ mutationFn: () => session.logOut() });
}

export function useDeleteAccount(): UseMutationResult<void, Error, AccountDeletion> {
    const session = useSession();
    return useMutation({
        mutationFn: async (request) => {
            await session.getAccount().http.delete('/me', { data: request });
            await session.logOut();
        },
    });
}
