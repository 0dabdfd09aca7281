import type { StoreApi } from 'zustand';

import type { Units } from '@/api/types';

import type { RecordStore } from './record-store';

export type Appearance = 'dark' | 'light' | 'system';

export interface Preferences {
    appearance: Appearance;
    isSpeechMuted: boolean;
    /** The step at which an interrupted setup resumes. */
    setupStep: string | null;
    /** Applies while no account is signed in. Null follows the phone's region. */
    units: Units | null;
}

export function createPreferencesStore(records: RecordStore): StoreApi<Preferences> {
    return records.createPersistedStore<Preferences>('preferences', {
        appearance: 'dark',
        isSpeechMuted: false,
        setupStep: null,
        units: null,
    });
}
