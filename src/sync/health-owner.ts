import type { RecordStore } from '@/stores/record-store';

const OWNER_KEY = 'healthOwner';
/** The record outlasts a log-out, so it holds too little of the id to identify anyone. */
const ID_SUFFIX_LENGTH = 4;

/**
 * The system grants health permission to the app, whichever account is signed in. This records
 * the account that asked for it, so that a guest's scans stay out of the owner's health store.
 */
export class HealthOwner {
    private readonly idSuffix: string;

    constructor(
        private readonly records: RecordStore,
        userId: string,
    ) {
        this.idSuffix = userId.slice(-ID_SUFFIX_LENGTH);
    }

    isAnotherAccount(): boolean {
        const ownerIdSuffix = this.records.readRecord<string>(OWNER_KEY);
        return ownerIdSuffix !== null && ownerIdSuffix !== this.idSuffix;
    }

    claimOwnership(): void {
        this.records.writeRecord(OWNER_KEY, this.idSuffix);
    }
}
