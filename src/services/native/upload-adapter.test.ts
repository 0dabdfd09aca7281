import { File } from 'expo-file-system';

import { FakeTokenStore } from '@test/fakes/storage';

import { AccountClient } from '@/api/account-client';

import { createUploadAdapter } from './upload-adapter';

const FORM = {
    fields: { weightKg: '72.5' },
    fileFieldName: 'file',
    file: { uri: 'file:///cache/DocumentPicker/copy.obj', name: 'gym.obj', sizeBytes: 7 },
};

const createUploadTask = jest.spyOn(File.prototype, 'createUploadTask');

function scriptResponse(status: number, body: object) {
    const uploadAsync = async () => ({ status, headers: {}, body: JSON.stringify(body) });
    createUploadTask.mockReturnValueOnce({ uploadAsync });
}

/** The task rejects once it is cancelled, as the native task does. */
function scriptUnfinishedTask() {
    const task = {
        cancel: jest.fn(),
        uploadAsync: () =>
            new Promise((_resolve, reject) =>
                task.cancel.mockImplementation(() => reject(new Error('cancelled'))),
            ),
    };
    createUploadTask.mockReturnValueOnce(task);
}

async function uploadForm(config = {}) {
    const tokenStore = new FakeTokenStore();
    await tokenStore.setRefreshToken('refresh-1');
    const refreshedTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
    const { http } = new AccountClient({
        defaults: {
            baseURL: 'https://api.example.com/',
            adapter: async () => ({ status: 200, data: refreshedTokens }),
        },
        tokenStore,
        accessToken: 'access-1',
        onServerUnreachable: jest.fn(),
    });
    const adapter = createUploadAdapter(FORM);
    return http.request({ method: 'POST', url: '/scans/import', adapter, ...config });
}

beforeEach(() => {
    jest.useFakeTimers();
});

test('sends a multipart form with the access token', async () => {
    scriptResponse(201, {});

    await uploadForm();

    expect(createUploadTask).toHaveBeenLastCalledWith(
        'https://api.example.com/scans/import',
        expect.objectContaining({
            uploadType: 1,
            fieldName: 'file',
            parameters: { weightKg: '72.5' },
            headers: { Accept: expect.any(String), Authorization: 'Bearer access-1' },
        }),
    );
});

test('resolves with the parsed response', async () => {
    scriptResponse(201, { id: 'scan-1' });

    expect((await uploadForm()).data).toEqual({ id: 'scan-1' });
});

test('reports progress as a fraction', async () => {
    scriptResponse(201, {});
    const onUploadProgress = jest.fn();
    await uploadForm({ onUploadProgress });

    createUploadTask.mock.lastCall[1].onProgress({ bytesSent: 50, totalBytes: 200 });

    expect(onUploadProgress).toHaveBeenCalledWith(expect.objectContaining({ progress: 0.25 }));
});

test('repeats the upload with a refreshed token after a 401', async () => {
    scriptResponse(401, { code: 'unauthorized' });
    scriptResponse(201, {});

    await uploadForm();

    expect(createUploadTask.mock.lastCall[1].headers.Authorization).toBe('Bearer access-2');
});

test('a refusal rejects with the server’s code', async () => {
    scriptResponse(413, { code: 'file_too_large' });

    await expect(uploadForm()).rejects.toMatchObject({ code: 'file_too_large', status: 413 });
});

test('a failed connection rejects with network_unavailable', async () => {
    createUploadTask.mockReturnValueOnce({ uploadAsync: () => Promise.reject(new Error('reset')) });

    await expect(uploadForm()).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('an abort cancels the task', async () => {
    scriptUnfinishedTask();
    const controller = new AbortController();
    const results = Promise.allSettled([uploadForm({ signal: controller.signal })]);
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    expect(await results).toMatchObject([{ reason: { code: 'ERR_CANCELED' } }]);
});

test('the timeout cancels the task', async () => {
    scriptUnfinishedTask();
    const results = Promise.allSettled([uploadForm({ timeout: 1000 })]);

    await jest.advanceTimersByTimeAsync(1000);

    expect(await results).toMatchObject([{ reason: { code: 'network_unavailable' } }]);
});
