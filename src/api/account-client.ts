import { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import type { TokenStore } from '@/services/storage';

import { ApiError, isPermanentError } from './errors';
import { createBearerHeaders, createHttpClient, type HttpClientOptions } from './http-client';
import type { AuthSession } from './types';

interface AccountClientOptions extends HttpClientOptions {
    tokenStore: TokenStore;
    /** Null after a relaunch: the access token is kept in memory only. */
    accessToken: string | null;
    /** Lets the server tell this phone's delayed refresh from token reuse by another client. */
    clientId: string;
    onSessionExpired(): void;
}

/** Sends the requests of one signed-in account and refreshes its tokens. */
export class AccountClient {
    readonly http: AxiosInstance;
    private readonly httpWithoutRefresh: AxiosInstance;
    private readonly abortController = new AbortController();
    private accessToken: string | null;
    private pendingRefresh: Promise<string> | null = null;

    constructor(private readonly options: AccountClientOptions) {
        const httpOptions = {
            defaults: { ...options.defaults, signal: this.abortController.signal },
            onServerUnreachable: options.onServerUnreachable,
        };
        this.accessToken = options.accessToken;
        this.httpWithoutRefresh = createHttpClient(httpOptions);
        this.http = createHttpClient(httpOptions, ({ interceptors }) => {
            interceptors.request.use(async (config) => {
                config.headers.set(createBearerHeaders(await this.getAccessToken()));
                return config;
            });
            interceptors.response.use(undefined, (error) => this.retryIfUnauthorized(error));
        });
    }

    /** Concurrent callers share one refresh. */
    async getAccessToken(): Promise<string> {
        if (this.accessToken !== null) {
            return this.accessToken;
        }
        this.pendingRefresh ??= this.refreshTokens().finally(() => {
            this.pendingRefresh = null;
        });
        return this.pendingRefresh;
    }

    /** Rejects all current and future requests. Resolves once no token write is in progress. */
    async close(): Promise<void> {
        this.abortController.abort();
        await Promise.allSettled([this.pendingRefresh]);
    }

    private async retryIfUnauthorized(error: unknown): Promise<AxiosResponse> {
        if (!isAxiosError(error) || error.response?.status !== 401) {
            throw error;
        }
        const { config } = error.response;
        // A 401 for an earlier token says nothing about the current one.
        if (config.headers.Authorization === `Bearer ${this.accessToken}`) {
            this.accessToken = null;
        }
        config.headers.set(createBearerHeaders(await this.getAccessToken()));
        return this.httpWithoutRefresh.request(config);
    }

    private async refreshTokens(): Promise<string> {
        try {
            const { accessToken, refreshToken } = await this.requestTokens();
            // Using the new access token retires the old refresh token, so the write comes first.
            await this.options.tokenStore.setRefreshToken(refreshToken);
            this.accessToken = accessToken;
            return accessToken;
        } catch (error) {
            const isUnauthorized = error instanceof ApiError && error.status === 401;
            if (isUnauthorized && !this.abortController.signal.aborted) {
                this.options.onSessionExpired();
            }
            // The caller's own request was not sent, so it must not look permanently rejected.
            throw isPermanentError(error)
                ? new ApiError('service_unavailable', `POST /auth/refresh failed: ${error}`)
                : error;
        }
    }

    private async requestTokens(): Promise<AuthSession> {
        const refreshToken = await this.options.tokenStore.getRefreshToken();
        if (refreshToken === null) {
            throw new ApiError('unauthorized', 'tokenStore has no refresh token', 401);
        }
        const response = await this.httpWithoutRefresh.post<AuthSession>(
            '/auth/refresh',
            undefined,
            {
                headers: {
                    ...createBearerHeaders(refreshToken),
                    'X-Client-Id': this.options.clientId,
                },
            },
        );
        return response.data;
    }
}
