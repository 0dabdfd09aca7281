import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/context';

import { BackgroundWork } from './background-work';
import { SessionContext, useAccount } from './context';
import { Session } from './session';

interface SessionProviderProps {
    children: ReactNode;
    /** Shown when storage cannot be opened, for example while the keychain is locked. */
    renderError(retry: () => void): ReactNode;
}

function AccountWork(): ReactNode {
    const account = useAccount();
    return account && <BackgroundWork account={account} />;
}

/** Pauses polling in the background, and refetches stale queries in the foreground. */
function useQueryFocus(): void {
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) =>
            focusManager.setFocused(state === 'active'),
        );
        return () => subscription.remove();
    }, []);
}

/** Renders nothing until storage is open. */
export function SessionProvider({ children, renderError }: SessionProviderProps): ReactNode {
    const services = useServices();
    const [session, setSession] = useState<Session | null>(null);
    const [attemptNumber, setAttemptNumber] = useState(1);
    const [failedAttemptNumber, setFailedAttemptNumber] = useState(0);
    useQueryFocus();

    useEffect(() => {
        let isCurrent = true;
        let openedSession: Session | undefined;
        services
            .openStorage()
            .then((storage) => {
                if (isCurrent) {
                    openedSession = new Session(services, storage);
                    setSession(openedSession);
                }
            })
            .catch((error: unknown) => {
                console.error(`opening storage failed on attempt ${attemptNumber}`, error);
                setFailedAttemptNumber(attemptNumber);
            });
        return () => {
            isCurrent = false;
            openedSession?.close();
        };
    }, [services, attemptNumber]);

    if (failedAttemptNumber === attemptNumber) {
        return renderError(() => setAttemptNumber(attemptNumber + 1));
    }
    if (!session) {
        return null;
    }
    return (
        <SessionContext value={session}>
            <QueryClientProvider client={session.queryClient}>
                <AccountWork />
                {children}
            </QueryClientProvider>
        </SessionContext>
    );
}
