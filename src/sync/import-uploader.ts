import { createStore } from 'zustand';

import { ApiError } from '@/api/errors';
import type { Scan, Units } from '@/api/types';
import { getCaptureInstant } from '@/helpers/dates';
import type { PickedFile, UploadForm } from '@/services/files';

import type { AccountContext } from './account-context';

/** Enough for the largest file at 0.5 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

export interface ImportInput {
    file: PickedFile;
    weightKg: number;
    /** The weight as typed, which refills the form after a failure. */
    weightText: string;
    /** The units of weightText. The setting can change before the form is refilled. */
    weightUnits: Units;
    /** YYYY-MM-DD in the phone's time zone. */
    localDate: string;
}

interface ImportUpload {
    scanId: string;
    input: ImportInput;
    status: 'uploading' | 'uploaded' | 'failed';
    startedAtMs: number;
    /** From 0 to 1. */
    progress: number;
    error: unknown;
}

export interface ImportState {
    upload: ImportUpload | null;
}

function isSameImport(first: ImportInput, second: ImportInput): boolean {
    return (
        first.file.uri === second.file.uri &&
        first.weightKg === second.weightKg &&
        first.localDate === second.localDate
    );
}

/** Owns the upload of an imported mesh, which outlives the screen that starts it. */
export class ImportUploader {
    readonly store = createStore<ImportState>(() => ({ upload: null }));
    /** The record exists while an upload runs, so the next launch can report a force-quit. */
    private readonly recordKey: string;
    private abortController = new AbortController();

    constructor(private readonly context: AccountContext) {
        this.recordKey = `${context.recordPrefix}upload`;
        this.restoreInterruptedUpload();
    }

    /** Starts the upload and returns the id of its scan. */
    startImport(input: ImportInput): string {
        const scanId = this.findRepeatedScanId(input) ?? this.context.services.device.createUuid();
        this.abortController.abort();
        this.abortController = new AbortController();
        void this.uploadFile(scanId, input, this.abortController.signal);
        return scanId;
    }

    /** Aborts a running upload and discards its input, with the copy of its file. */
    clearImport(): void {
        this.abortController.abort();
        this.context.records.deleteRecord(this.recordKey);
        void this.context.services.fileExchange.deletePickedFiles();
        this.store.setState({ upload: null });
    }

    close(): void {
        this.abortController.abort();
    }

    private restoreInterruptedUpload(): void {
        const upload = this.context.records.readRecord<ImportUpload>(this.recordKey);
        this.clearImport();
        if (upload) {
            const error = new ApiError('upload_interrupted', `upload ${upload.scanId} was aborted`);
            this.store.setState({ upload: { ...upload, status: 'failed', error } });
        }
    }

    /** The server may have received an unacknowledged upload; the same id makes one scan. */
    private findRepeatedScanId(input: ImportInput): string | null {
        const { upload } = this.store.getState();
        if (!upload || upload.status === 'uploaded' || !isSameImport(upload.input, input)) {
            return null;
        }
        return this.context.cache.getScan(upload.scanId)?.state === 'failed' ? null : upload.scanId;
    }

    private async uploadFile(
        scanId: string,
        input: ImportInput,
        signal: AbortSignal,
    ): Promise<void> {
        let upload: ImportUpload = {
            scanId,
            input,
            status: 'uploading',
            startedAtMs: Date.now(),
            progress: 0,
            error: null,
        };
        const updateUpload = (changes: Partial<ImportUpload>): void => {
            if (!signal.aborted) {
                upload = { ...upload, ...changes };
                this.store.setState({ upload });
            }
        };
        this.context.records.writeRecord(this.recordKey, upload);
        this.store.setState({ upload });
        try {
            // Refreshes an expired access token with a small request, so the file is sent once.
            await this.context.http.get('/me');
            const form = this.createForm(scanId, input);
            const { data: scan } = await this.context.http.request<Scan>({
                ...this.context.services.fileExchange.createUploadConfig(form),
                method: 'POST',
                url: '/scans/import',
                signal,
                timeout: UPLOAD_TIMEOUT_MS,
                onUploadProgress: ({ progress = 0 }) => updateUpload({ progress }),
            });
            this.context.cache.saveScan(scan);
            updateUpload({ status: 'uploaded', progress: 1 });
        } catch (error) {
            updateUpload({ status: 'failed', error });
        }
        if (!signal.aborted) {
            this.context.records.deleteRecord(this.recordKey);
        }
    }

    private createForm(scanId: string, { file, weightKg, localDate }: ImportInput): UploadForm {
        const fields = {
            id: scanId,
            weightKg: String(weightKg),
            capturedAt: getCaptureInstant(localDate),
            timeZone: this.context.services.device.getRegion().timeZone,
        };
        return { fields, fileFieldName: 'file', file };
    }
}
