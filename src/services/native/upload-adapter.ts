import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { File, type UploadResult, type UploadTask, UploadType } from 'expo-file-system';

import type { UploadForm } from '../files';

/**
 * Runs task until config.signal aborts or config.timeout elapses. axios replaces the error with
 * a CanceledError after an abort.
 */
async function runTask(
    task: UploadTask,
    config: InternalAxiosRequestConfig,
): Promise<UploadResult> {
    const cancelTask = (): void => task.cancel();
    const timeoutId = config.timeout ? setTimeout(cancelTask, config.timeout) : undefined;
    config.signal?.addEventListener?.('abort', cancelTask);
    try {
        return await task.uploadAsync();
    } catch (error) {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    } finally {
        clearTimeout(timeoutId);
        config.signal?.removeEventListener?.('abort', cancelTask);
    }
}

/**
 * Sends form with a native upload task, which streams the file from disk. React Native's own
 * networking on iOS assembles a multipart body in memory.
 */
export function createUploadAdapter({ fields, fileFieldName, file }: UploadForm): AxiosAdapter {
    return async (config) => {
        // The part has the name of the picker's copy, which keeps the original's extension.
        const task = new File(file.uri).createUploadTask(axios.getUri(config), {
            uploadType: UploadType.MULTIPART,
            fieldName: fileFieldName,
            mimeType: 'application/octet-stream',
            parameters: fields,
            // The task sets the content type, with its boundary.
            headers: config.headers.concat({ 'Content-Type': false }).toJSON(true),
            onProgress: ({ bytesSent, totalBytes }) =>
                config.onUploadProgress?.({
                    loaded: bytesSent,
                    total: totalBytes,
                    progress: bytesSent / totalBytes,
                    bytes: bytesSent,
                    lengthComputable: true,
                }),
        });
        const { status, headers, body } = await runTask(task, config);
        const response = { status, statusText: '', headers, data: body, config };
        if (config.validateStatus?.(status) === false) {
            const message = `upload to ${config.url} failed with status ${status}`;
            throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, task, response);
        }
        return response;
    };
}
