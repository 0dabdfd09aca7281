import type { AxiosInstance, AxiosResponse } from 'axios';

import { hasErrorCode } from './errors';
import type { ErrorCode } from './types';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Resolves with the response's body, or with null when request fails with missingCode. */
export async function getOptionalData<Data>(
    request: Promise<AxiosResponse<Data>>,
    missingCode: ErrorCode,
): Promise<Data | null> {
    try {
        return (await request).data;
    } catch (error) {
        if (hasErrorCode(error, missingCode)) {
            return null;
        }
        throw error;
    }
}

export async function downloadBytes(
    http: AxiosInstance,
    path: string,
): Promise<Uint8Array<ArrayBuffer>> {
    const response = await http.get<ArrayBuffer>(path, {
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
    });
    return new Uint8Array(response.data);
}
