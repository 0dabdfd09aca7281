import { Buffer } from 'node:buffer';

import type { AxiosRequestConfig } from 'axios';

import type { CachedFile, FileCache, FileExchange, PickedFile, UploadForm } from '@/services/files';

const CACHE_URI = 'file:///cache/';

export class FakeFileCache implements FileCache {
    readonly files = new Map<string, { bytes: Buffer; modifiedAtMs: number }>();

    async getFileUri(name: string): Promise<string | null> {
        return this.files.has(name) ? CACHE_URI + name : null;
    }

    async writeFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
        if (name.includes('/')) {
            throw new Error(`name ${name} has a path separator`);
        }
        this.files.set(name, { bytes: Buffer.from(bytes), modifiedAtMs: Date.now() });
        return CACHE_URI + name;
    }

    async readBase64(name: string): Promise<string> {
        return this.getBytes(name).toString('base64');
    }

    async readText(name: string): Promise<string> {
        return this.getBytes(name).toString('utf8');
    }

    async listFiles(): Promise<CachedFile[]> {
        return [...this.files].map(([name, { bytes, modifiedAtMs }]) => ({
            name,
            sizeBytes: bytes.length,
            modifiedAtMs,
        }));
    }

    async deleteFile(name: string): Promise<void> {
        this.files.delete(name);
    }

    async deleteAllFiles(): Promise<void> {
        this.files.clear();
    }

    private getBytes(name: string): Buffer {
        const file = this.files.get(name);
        if (!file) {
            throw new Error(`file ${name} is not cached`);
        }
        return file.bytes;
    }
}

export class FakeFileExchange implements FileExchange {
    /** The result of pickFile; null is a cancelled picker. */
    pickedFile: PickedFile | null = {
        uri: 'file:///picked/gym-scan.obj',
        name: 'gym-scan.obj',
        sizeBytes: 4_200_000,
    };
    readonly sharedFiles: { uri: string; name: string }[] = [];
    deletePickedFilesCount = 0;

    async pickFile(): Promise<PickedFile | null> {
        return this.pickedFile;
    }

    async deletePickedFiles(): Promise<void> {
        this.deletePickedFilesCount += 1;
    }

    /** The body is JSON, in which the file's field holds its name. */
    createUploadConfig({ fields, fileFieldName, file }: UploadForm): AxiosRequestConfig {
        return { data: { ...fields, [fileFieldName]: file.name } };
    }

    async shareCsvFile(uri: string, name: string): Promise<void> {
        this.sharedFiles.push({ uri, name });
    }
}
