import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { downloadBytes } from '@/api/requests';
import type {
    AuthSession,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SupportMessage,
} from '@/api/types';
import { getCurrentDate } from '@/helpers/dates';
import { useSession } from '@/session/context';

type Command<Input> = UseMutationResult<void, Error, Input>;

export function useRequestPasswordReset(): Command<PasswordResetRequest> {
    const { publicHttp } = useSession();
    return useMutation({
        mutationFn: async (request) => {
            await publicHttp.post('/auth/password-reset', request);
        },
    });
}

/** Sets the new password and logs in. */
export function useConfirmPasswordReset(): Command<PasswordResetConfirmation> {
    const session = useSession();
    return useMutation({
        mutationFn: async (request) => {
            const path = '/auth/password-reset/confirm';
            const response = await session.publicHttp.post<AuthSession>(path, request);
            await session.openAccount(response.data);
        },
    });
}

export function useChangePassword(): Command<PasswordChange> {
    const session = useSession();
    return useMutation({
        mutationFn: async (request) => {
            await session.getAccount().http.put('/me/password', request);
        },
    });
}

export function useExportCsv(): Command<void> {
    const session = useSession();
    return useMutation({
        mutationFn: async () => {
            const bytes = await downloadBytes(session.getAccount().http, '/export.csv');
            const name = `statura-scans-${getCurrentDate()}.csv`;
            const uri = await session.fileStore.writeFile(name, bytes);
            await session.services.fileExchange.shareCsvFile(uri, name);
        },
    });
}

export function useSendSupportMessage(): Command<SupportMessage> {
    const { publicHttp } = useSession();
    return useMutation({
        mutationFn: async (message) => {
            await publicHttp.post('/support-messages', message);
        },
    });
}
