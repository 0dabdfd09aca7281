import { i18n } from '@/locale';

import type { ErrorCode } from './types';

type ApiErrorCode =
    ErrorCode | 'network_unavailable' | 'unexpected_response' | 'upload_interrupted';

/** Statuses in the 4xx range after which the same request can succeed. */
const TEMPORARY_STATUSES = [401, 408, 429];

export class ApiError extends Error {
    constructor(
        readonly code: ApiErrorCode,
        message: string,
        /** Null when no response arrived. */
        readonly status: number | null = null,
        readonly fieldErrors: Record<string, ErrorCode> = {},
    ) {
        super(message);
        this.name = 'ApiError';
    }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
    return error instanceof ApiError && error.code === code;
}

/** True when the server rejected the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): boolean {
    if (!(error instanceof ApiError) || error.status === null) {
        return false;
    }
    return error.status >= 400 && error.status < 500 && !TEMPORARY_STATUSES.includes(error.status);
}

function getCodeMessage(code: ApiErrorCode): string {
    // A newer server can send a code that this release does not know.
    return i18n.t([`codes.${code}`, 'codes.unexpected_response'], { ns: 'errors' });
}

export function getErrorMessage(error: unknown): string {
    return getCodeMessage(error instanceof ApiError ? error.code : 'unexpected_response');
}

/** Returns a message for each rejected request field, by the field's name in the API. */
export function getFieldErrorMessages(error: unknown): Partial<Record<string, string>> {
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
    return Object.fromEntries(
        Object.entries(fieldErrors).map(([field, code]) => [field, getCodeMessage(code)]),
    );
}
