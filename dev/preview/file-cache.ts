import { fromByteArray } from 'base64-js';

import type { CachedFile, FileCache } from '@/services/files';

const CACHE_NAME = 'files';
const MODIFIED_AT_HEADER = 'Modified-At-Ms';

const objectUrls = new Map<string, string>();

function getCacheKey(name: string): string {
    return `/${encodeURIComponent(name)}`;
}

async function findResponse(name: string): Promise<Response | undefined> {
    return caches.match(getCacheKey(name), { cacheName: CACHE_NAME });
}

async function getResponse(name: string): Promise<Response> {
    const response = await findResponse(name);
    if (!response) {
        throw new Error(`file ${name} is not cached`);
    }
    return response;
}

function createObjectUrl(name: string, blob: Blob): string {
    const url = URL.createObjectURL(blob);
    objectUrls.set(name, url);
    return url;
}

async function describeFile(request: Request): Promise<CachedFile> {
    const name = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const headers = (await findResponse(name))?.headers;
    return {
        name,
        sizeBytes: Number(headers?.get('Content-Length') ?? 0),
        modifiedAtMs: Number(headers?.get(MODIFIED_AT_HEADER) ?? 0),
    };
}

/** Keeps files in the browser's Cache API and serves them as object URLs. */
export const fileCache: FileCache = {
    async getFileUri(name) {
        const response = await findResponse(name);
        if (!response) {
            return null;
        }
        return objectUrls.get(name) ?? createObjectUrl(name, await response.blob());
    },
    async writeFile(name, bytes) {
        const blob = new Blob([bytes]);
        const headers = {
            'Content-Length': String(blob.size),
            [MODIFIED_AT_HEADER]: String(Date.now()),
        };
        const cache = await caches.open(CACHE_NAME);
        await cache.put(getCacheKey(name), new Response(blob, { headers }));
        return createObjectUrl(name, blob);
    },
    async readBase64(name) {
        const response = await getResponse(name);
        return fromByteArray(new Uint8Array(await response.arrayBuffer()));
    },
    async readText(name) {
        return (await getResponse(name)).text();
    },
    async listFiles() {
        const cache = await caches.open(CACHE_NAME);
        return Promise.all((await cache.keys()).map(describeFile));
    },
    async deleteFile(name) {
        objectUrls.delete(name);
        const cache = await caches.open(CACHE_NAME);
        await cache.delete(getCacheKey(name));
    },
    async deleteAllFiles() {
        objectUrls.clear();
        await caches.delete(CACHE_NAME);
    },
};
