import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { FileCache, FileExchange } from '../files';
import { createUploadAdapter } from './upload-adapter';

/** The picker and the iOS upload task each copy a picked file to a directory that they name. */
const IMPORT_DIRECTORY_NAMES = ['DocumentPicker', 'uploads'] as const;
/** Subdirectories of the cache directory. */
const DIRECTORY_NAMES = ['files', 'temporary', 'exports', ...IMPORT_DIRECTORY_NAMES] as const;

/** The system can delete a cache directory at any time, so each use creates it if absent. */
function ensureDirectory(name: (typeof DIRECTORY_NAMES)[number]): Directory {
    const directory = new Directory(Paths.cache, name);
    directory.create({ idempotent: true });
    return directory;
}

function getCachedFile(name: string): File {
    return new File(ensureDirectory('files'), name);
}

export const fileCache: FileCache = {
    async getFileUri(name) {
        const file = getCachedFile(name);
        return file.exists ? file.uri : null;
    },
    async writeFile(name, bytes) {
        const file = getCachedFile(name);
        const temporaryFile = new File(ensureDirectory('temporary'), name);
        temporaryFile.write(bytes);
        temporaryFile.moveSync(file, { overwrite: true });
        return file.uri;
    },
    readBase64: async (name) => getCachedFile(name).base64(),
    readText: async (name) => getCachedFile(name).text(),
    async listFiles() {
        return ensureDirectory('files')
            .list()
            .filter((entry) => entry instanceof File)
            .map((file) => ({
                name: file.name,
                sizeBytes: file.size,
                modifiedAtMs: file.lastModified ?? 0,
            }));
    },
    async deleteFile(name) {
        const file = getCachedFile(name);
        if (file.exists) {
            file.delete();
        }
    },
    async deleteAllFiles() {
        DIRECTORY_NAMES.forEach((name) => ensureDirectory(name).delete());
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
};

export const fileExchange: FileExchange = {
    async pickFile() {
        // File providers give mesh formats no reliable media type, so every type is selectable.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        const asset = assets?.[0];
        return asset
            ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size }
            : null;
    },
    async deletePickedFiles() {
        IMPORT_DIRECTORY_NAMES.forEach((name) => ensureDirectory(name).delete());
    },
    createUploadConfig: (form) => ({ adapter: createUploadAdapter(form) }),
    async shareCsvFile(uri, name) {
        // The share sheet shows the file's name on disk.
        const exportFile = new File(ensureDirectory('exports'), name);
        await new File(uri).copy(exportFile, { overwrite: true });
        await shareAsync(exportFile.uri, {
            mimeType: 'text/csv',
            UTI: 'public.comma-separated-values-text',
        });
    },
};
