import { buildUser } from '@test/factories';
import { FakeTokenStore } from '@test/fakes/storage';

import { FakeApi } from '../../dev/fake-api';
import { AccountClient } from './account-client';
import { isPermanentError } from './errors';

function createClient() {
    const api = new FakeApi();
    const account = api.addAccount({ user: buildUser(), password: 'password', scanner: null });
    const { accessToken, refreshToken } = api.createSession(account);
    const tokenStore = new FakeTokenStore();
    tokenStore.refreshToken = refreshToken;
    const callbacks = { onSessionExpired: jest.fn(), onServerUnreachable: jest.fn() };
    const defaults = { adapter: api.adapter };
    const client = new AccountClient({ defaults, tokenStore, accessToken, ...callbacks });
    return { api, client, tokenStore, ...callbacks };
}

describe('with an expired access token', () => {
    function createExpiredClient() {
        const context = createClient();
        context.api.expireAccessTokens();
        return context;
    }

    test('concurrent 401s cause one refresh', async () => {
        const { api, client } = createExpiredClient();

        const responses = await Promise.all(
            ['/me', '/tags', '/scans'].map((path) => client.http.get(path)),
        );

        expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
        expect(api.countRequests('POST /auth/refresh')).toBe(1);
    });

    test('a 401 that arrives after the refresh causes no second refresh', async () => {
        const { api, client } = createExpiredClient();
        const releaseResponse = api.holdResponses('GET /tags');
        const slowRequest = client.http.get('/tags');
        await client.http.get('/me');

        releaseResponse();
        await slowRequest;

        expect(api.countRequests('POST /auth/refresh')).toBe(1);
    });

    test('the repeated request has the original body', async () => {
        const { client } = createExpiredClient();

        const response = await client.http.patch('/me', { name: 'Sam' });

        expect(response.data.name).toBe('Sam');
    });

    test('the session survives a lost refresh response', async () => {
        const { api, client } = createExpiredClient();
        api.loseNextResponse('POST /auth/refresh');
        await expect(client.http.get('/me')).rejects.toMatchObject({ code: 'network_unavailable' });

        await expect(client.http.get('/me')).resolves.toMatchObject({ status: 200 });
    });

    test('the session survives a failed write of the refresh token', async () => {
        const { api, client, tokenStore } = createExpiredClient();
        jest.spyOn(tokenStore, 'setRefreshToken').mockRejectedValueOnce(new Error('locked'));
        await expect(client.http.get('/me')).rejects.toThrow('locked');
        await client.http.get('/me');

        api.expireAccessTokens();

        await expect(client.http.get('/me')).resolves.toMatchObject({ status: 200 });
    });

    test.each([403, 429, 500, 503])('a %i on refresh keeps the session', async (status) => {
        const { api, client, onSessionExpired } = createExpiredClient();
        api.failRequests('POST /auth/refresh', { status });

        const [result] = await Promise.allSettled([client.http.get('/me')]);

        expect(result.status).toBe('rejected');
        expect(isPermanentError(result.reason)).toBe(false);
        expect(onSessionExpired).not.toHaveBeenCalled();
    });
});

test('a 401 on refresh ends the session once', async () => {
    const { api, client, onSessionExpired } = createClient();
    api.revokeSessions();

    await Promise.allSettled([client.http.get('/me'), client.http.get('/tags')]);

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('an error response becomes an ApiError', async () => {
    const { client } = createClient();

    const request = client.http.delete('/me', { data: { password: 'incorrect' } });

    await expect(request).rejects.toMatchObject({
        name: 'ApiError',
        status: 403,
        code: 'wrong_password',
        fieldErrors: { password: 'wrong_password' },
    });
});

test.each([
    [404, 0],
    [502, 1],
])('status %i calls onServerUnreachable %i times', async (status, expectedCount) => {
    const { api, client, onServerUnreachable } = createClient();
    api.failRequests('GET /me', { status });

    await Promise.allSettled([client.http.get('/me')]);

    expect(onServerUnreachable).toHaveBeenCalledTimes(expectedCount);
});

test('a closed client sends no request', async () => {
    const { api, client } = createClient();

    await client.close();

    await expect(client.http.get('/me')).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    expect(api.requests).toEqual([]);
});
