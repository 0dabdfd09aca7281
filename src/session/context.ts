import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from './account';
import type { Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
    const session = use(SessionContext);
    if (!session) {
        throw new Error('useSession requires a SessionProvider ancestor');
    }
    return session;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
    return useStore(useSession().store, selectValue);
}

/** Null when signed out, which includes a screen's last render after a log-out. */
export function useAccount(): Account | null {
    return useSessionState((state) => state.account);
}
