import { isReadyScan } from '@/api/scan-state';
import type { UserPatch } from '@/api/types';

import { buildScanner, buildUser } from './factories';
import type { FakeState } from './state';
import { ResponseError, type FakeAccount, type HandlersUnder } from './types';

export const RESET_CODE = '482913';

type AccountHandlers = HandlersUnder<'/auth' | '/me' | '/scanner' | '/support' | '/health'>;

function findAccount(state: FakeState, email: string): FakeAccount | undefined {
    return [...state.accounts].find(({ user }) => user.email === email.trim().toLowerCase());
}

function verifyPassword(account: FakeAccount, password: string, field: string): void {
    if (password !== account.password) {
        throw new ResponseError(403, 'wrong_password', { [field]: 'wrong_password' });
    }
}

/** A height correction lasts until the test calls completeScan; the others apply at once. */
function recomputeScans(state: FakeState, account: FakeAccount, patch: UserPatch): void {
    for (const scan of [...account.scans.values()].filter(isReadyScan)) {
        if (patch.heightCm !== undefined) {
            state.updateScan(scan.id, { isRecomputing: true });
        } else if (patch.sex !== undefined || patch.birthDate !== undefined) {
            state.completeScan(scan.id);
        }
    }
}

export function createAccountHandlers(state: FakeState): AccountHandlers {
    return {
        'POST /auth/signup': ({ body: { password, email, ...profile } }) => {
            if (findAccount(state, email)) {
                throw new ResponseError(409, 'email_taken', { email: 'email_taken' });
            }
            const id = `new-user-${state.accounts.size}`;
            const user = buildUser({ ...profile, id, email: email.trim().toLowerCase() });
            return state.createSession(state.addAccount({ user, password, scanner: null }));
        },
        'POST /auth/login': ({ body }) => {
            const account = findAccount(state, body.email);
            if (account?.password !== body.password) {
                throw new ResponseError(401, 'invalid_credentials');
            }
            return state.createSession(account);
        },
        'POST /auth/refresh': ({ token, clientId }) => {
            const { session, generation } = state.verifyToken(token, 'refresh', clientId);
            session.clientId = clientId;
            return state.issueTokens(session, generation + 1);
        },
        'POST /auth/logout': ({ token }) => {
            state.sessions.delete(state.verifyToken(token, 'refresh').session);
        },
        // The server's response does not reveal whether the email has an account.
        'POST /auth/password-reset': () => undefined,
        'POST /auth/password-reset/confirm': ({ body }) => {
            const account = findAccount(state, body.email);
            if (!account || body.code !== RESET_CODE) {
                throw new ResponseError(422, 'invalid_reset_code', { code: 'invalid_reset_code' });
            }
            account.password = body.newPassword;
            return state.createSession(account);
        },
        'GET /me': ({ token }) => state.getAccount(token).user,
        'PATCH /me': ({ token, body }) => {
            const account = state.getAccount(token);
            recomputeScans(state, account, body);
            return Object.assign(account.user, body);
        },
        'DELETE /me': ({ token, body }) => {
            const { session } = state.verifyToken(token, 'access');
            verifyPassword(session.account, body.password, 'password');
            state.accounts.delete(session.account);
            state.sessions.delete(session);
        },
        'PUT /me/password': ({ token, body }) => {
            const account = state.getAccount(token);
            verifyPassword(account, body.currentPassword, 'currentPassword');
            account.password = body.newPassword;
        },
        'GET /scanner': ({ token }) => {
            const { scanner } = state.getAccount(token);
            if (!scanner) {
                throw new ResponseError(404, 'scanner_not_paired');
            }
            return scanner;
        },
        'PUT /scanner': ({ token, body }) => {
            const account = state.getAccount(token);
            account.scanner = buildScanner({ userId: account.user.id, bleId: body.bleId });
            return account.scanner;
        },
        'DELETE /scanner': ({ token }) => {
            state.getAccount(token).scanner = null;
        },
        'POST /support-messages': ({ body }) => {
            state.supportMessages.push(body);
        },
        'GET /health': () => ({ status: 'ok' }),
    };
}
