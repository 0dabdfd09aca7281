import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '@/services/storage';

/** Prefixes every key. A release that changes a record's shape migrates to the next version. */
const FORMAT_PREFIX = 'v1/';

/** JSON records in the encrypted key-value store. Keys are paths, such as `account/ID/edits`. */
export class RecordStore {
    constructor(private readonly keyValueStore: KeyValueStore) {}

    readRecord<Value>(key: string): Value | null {
        const json = this.keyValueStore.getItem(FORMAT_PREFIX + key);
        return json === null ? null : JSON.parse(json);
    }

    readRecords<Value>(keyPrefix: string): Value[] {
        return this.listKeys(keyPrefix)
            .map((key) => this.readRecord<Value>(key))
            .filter((record) => record !== null);
    }

    writeRecord(key: string, value: unknown): void {
        this.keyValueStore.setItem(FORMAT_PREFIX + key, JSON.stringify(value));
    }

    deleteRecord(key: string): void {
        this.keyValueStore.removeItem(FORMAT_PREFIX + key);
    }

    deleteRecords(keyPrefix: string): void {
        this.listKeys(keyPrefix).forEach((key) => this.deleteRecord(key));
    }

    /** Creates a zustand store that starts from the record at key and writes every change to it. */
    createPersistedStore<State extends object>(key: string, defaults: State): StoreApi<State> {
        const store = createStore<State>(() => ({ ...defaults, ...this.readRecord<State>(key) }));
        store.subscribe((state) => this.writeRecord(key, state));
        return store;
    }

    private listKeys(keyPrefix: string): string[] {
        return this.keyValueStore
            .getAllKeys()
            .filter((key) => key.startsWith(FORMAT_PREFIX + keyPrefix))
            .map((key) => key.slice(FORMAT_PREFIX.length));
    }
}
