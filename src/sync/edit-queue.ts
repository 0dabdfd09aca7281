import { createStore, type StoreApi } from 'zustand';

import { isPermanentError } from '@/api/errors';
import type { Scan, ScanPatch } from '@/api/types';

import type { AccountContext } from './account-context';

/** A note is sent once typing has paused for this long. */
const NOTE_DEBOUNCE_MS = 600;
const RETRY_DELAY_MS = 10_000;

export type ScanEdit =
    | { scanId: string; field: 'note'; value: string }
    | { scanId: string; field: 'tags'; value: string[] };

interface EditQueueState {
    /** Oldest first, with at most one edit for each field of a scan. */
    edits: ScanEdit[];
    /** The last request's number. The server rejects a delayed request with a lower one. */
    sequenceNumber: number;
}

export const EMPTY_QUEUE_STATE: EditQueueState = { edits: [], sequenceNumber: 0 };

export interface DroppedEditState {
    droppedEdit: { field: ScanEdit['field']; error: unknown } | null;
}

/** Returns scan itself when none of edits applies to it. */
export function applyEdits(scan: Scan, edits: ScanEdit[]): Scan {
    return edits
        .filter((edit) => edit.scanId === scan.id)
        .reduce((editedScan, edit) => ({ ...editedScan, [edit.field]: edit.value }), scan);
}

/** Stores note and tag edits until the server acknowledges them, and sends one at a time. */
export class EditQueue {
    readonly store: StoreApi<EditQueueState>;
    readonly droppedEditStore = createStore<DroppedEditState>(() => ({ droppedEdit: null }));
    private readonly stopWatching: () => void;
    private sendTimer: ReturnType<typeof setTimeout> | undefined;
    private isSending = false;
    private isClosed = false;

    constructor(private readonly context: AccountContext) {
        const { records, recordPrefix, connectivity } = context;
        this.store = records.createPersistedStore(`${recordPrefix}edits`, EMPTY_QUEUE_STATE);
        this.stopWatching = connectivity.watchReconnection(() => this.scheduleSend(0));
        this.scheduleSend(0);
    }

    addEdit(newEdit: ScanEdit): void {
        const otherEdits = this.getEdits().filter(
            (edit) => edit.scanId !== newEdit.scanId || edit.field !== newEdit.field,
        );
        this.setEdits([...otherEdits, newEdit]);
        this.scheduleSend(newEdit.field === 'note' ? NOTE_DEBOUNCE_MS : 0);
    }

    removeScanEdits(scanId: string): void {
        this.setEdits(this.getEdits().filter((edit) => edit.scanId !== scanId));
    }

    close(): void {
        this.isClosed = true;
        this.stopWatching();
        clearTimeout(this.sendTimer);
    }

    private getEdits(): ScanEdit[] {
        return this.store.getState().edits;
    }

    /** Does nothing after close, because a write would restore an erased record. */
    private setEdits(edits: ScanEdit[]): void {
        if (!this.isClosed) {
            this.store.setState({ edits });
        }
    }

    private scheduleSend(delayMs: number): void {
        clearTimeout(this.sendTimer);
        this.sendTimer = setTimeout(() => {
            this.sendTimer = undefined;
            void this.sendNextEdit();
        }, delayMs);
    }

    private async sendNextEdit(): Promise<void> {
        const [edit] = this.getEdits();
        const isWaiting = this.isSending || this.sendTimer !== undefined;
        if (!edit || isWaiting || this.isClosed || this.context.connectivity.isOffline()) {
            return;
        }
        this.isSending = true;
        const patch: ScanPatch = {
            [edit.field]: edit.value,
            sequenceNumber: this.advanceSequenceNumber(),
        };
        const [result] = await Promise.allSettled([
            this.context.http.patch<Scan>(`/scans/${edit.scanId}`, patch),
        ]);
        this.isSending = false;
        if (this.isClosed) {
            return;
        }
        if (result.status === 'fulfilled') {
            this.acknowledgeEdit(edit, result.value.data);
        } else if (isPermanentError(result.reason)) {
            this.dropEdit(edit, result.reason);
        } else {
            this.scheduleSend(RETRY_DELAY_MS);
        }
        await this.sendNextEdit();
    }

    /** Increases even if the clock is set back or a power failure loses the last stored number. */
    private advanceSequenceNumber(): number {
        const sequenceNumber = Math.max(this.store.getState().sequenceNumber + 1, Date.now());
        this.store.setState({ sequenceNumber });
        return sequenceNumber;
    }

    /** Copies only the edited field: the rest of savedScan can be older than the cached scan. */
    private acknowledgeEdit(edit: ScanEdit, savedScan: Scan): void {
        const { cache } = this.context;
        cache.updateScans((scan) =>
            scan.id === edit.scanId ? { ...scan, [edit.field]: savedScan[edit.field] } : scan,
        );
        this.removeEdit(edit);
        if (edit.field === 'tags') {
            void cache.invalidateQuery('tags');
        }
    }

    private dropEdit(edit: ScanEdit, error: unknown): void {
        // The user loses nothing if a newer edit replaced this one, or if they deleted its scan.
        if (this.getEdits().includes(edit)) {
            this.removeEdit(edit);
            this.droppedEditStore.setState({ droppedEdit: { field: edit.field, error } });
            void this.context.cache.invalidateQuery('scans');
        }
    }

    private removeEdit(sentEdit: ScanEdit): void {
        this.setEdits(this.getEdits().filter((edit) => edit !== sentEdit));
    }
}
