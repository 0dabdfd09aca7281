import { create, isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';

import { ApiError } from './errors';
import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
    defaults: CreateAxiosDefaults;
    /** Called after a 5xx response, a timeout or a failed connection. */
    onServerUnreachable(): void;
}

/**
 * Creates an axios instance whose failed requests reject with an ApiError.
 * addInterceptors registers interceptors that need the original AxiosError.
 */
export function createHttpClient(
    { defaults, onServerUnreachable }: HttpClientOptions,
    addInterceptors?: (http: AxiosInstance) => void,
): AxiosInstance {
    const http = create({ timeout: REQUEST_TIMEOUT_MS, ...defaults });
    addInterceptors?.(http);
    http.interceptors.response.use(undefined, (error: unknown) => {
        if (!isAxiosError<Partial<ErrorBody> | null>(error) || error.code === 'ERR_CANCELED') {
            throw error;
        }
        if (!error.response) {
            onServerUnreachable();
            throw new ApiError('network_unavailable', error.message);
        }
        const { status, data } = error.response;
        if (status >= 500) {
            onServerUnreachable();
        }
        // A proxy's error page and the body of a failed download have no code.
        const code = data?.code ?? 'unexpected_response';
        throw new ApiError(code, data?.message ?? error.message, status, data?.fieldErrors);
    });
    return http;
}

export function createBearerHeaders(token: string): { Authorization: string } {
    return { Authorization: `Bearer ${token}` };
}
