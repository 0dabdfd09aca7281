import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';

import { useAccount, useSession } from '@/session/context';
import type { ImportInput, ImportState } from '@/sync/import-uploader';

const EMPTY_IMPORT_STORE = createStore<ImportState>(() => ({ upload: null }));

interface ScanImport extends ImportState {
    /** Starts the upload and returns the id of its scan. */
    startImport(input: ImportInput): string;
    clearImport(): void;
}

export function useScanImport(): ScanImport {
    const session = useSession();
    const uploader = useAccount()?.importUploader;
    return {
        upload: useStore(uploader?.store ?? EMPTY_IMPORT_STORE, (state) => state.upload),
        startImport: useCallback(
            (input: ImportInput) => session.getAccount().importUploader.startImport(input),
            [session],
        ),
        clearImport: useCallback(() => uploader?.clearImport(), [uploader]),
    };
}
