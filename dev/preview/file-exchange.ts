import { toFormData } from 'axios';

import type { FileExchange } from '@/services/files';

const pickedFiles = new Map<string, File>();

function openFileChooser(): Promise<File | undefined> {
    const input = document.createElement('input');
    input.type = 'file';
    return new Promise((resolve) => {
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });
}

export const fileExchange: FileExchange = {
    async pickFile() {
        const file = await openFileChooser();
        if (!file) {
            return null;
        }
        const uri = URL.createObjectURL(file);
        pickedFiles.set(uri, file);
        return { uri, name: file.name, sizeBytes: file.size };
    },
    deletePickedFiles: async () => pickedFiles.clear(),
    createUploadConfig({ fields, fileFieldName, file: { uri } }) {
        const file = pickedFiles.get(uri);
        if (!file) {
            throw new Error(`uri ${uri} was not returned by pickFile`);
        }
        return { data: toFormData({ ...fields, [fileFieldName]: file }) };
    },
    async shareCsvFile(uri, name) {
        const link = document.createElement('a');
        link.href = uri;
        link.download = name;
        link.click();
    },
};
