import type { AxiosRequestConfig } from 'axios';

/** Files in the cache directory, which the system may evict. A name has no path separator. */
export interface FileCache {
    /** Resolves with a URI that an image can load, or null when name is not cached. */
    getFileUri(name: string): Promise<string | null>;
    /** Replaces the file atomically and resolves with its URI. */
    writeFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
    readBase64(name: string): Promise<string>;
    readText(name: string): Promise<string>;
    listFiles(): Promise<CachedFile[]>;
    deleteFile(name: string): Promise<void>;
    /** Deletes every cached file, export, picked file and decoded image. */
    deleteAllFiles(): Promise<void>;
}

export interface CachedFile {
    name: string;
    sizeBytes: number;
    modifiedAtMs: number;
}

export interface PickedFile {
    uri: string;
    name: string;
    sizeBytes: number;
}

export interface UploadForm {
    fields: Record<string, string>;
    fileFieldName: string;
    file: PickedFile;
}

export interface FileExchange {
    /** Resolves with null when the user cancels. */
    pickFile(): Promise<PickedFile | null>;
    /** Deletes the copies that pickFile made. The user's own files stay. */
    deletePickedFiles(): Promise<void>;
    /** Returns the options of a multipart POST request that streams form.file from disk. */
    createUploadConfig(form: UploadForm): AxiosRequestConfig;
    shareCsvFile(uri: string, name: string): Promise<void>;
}
