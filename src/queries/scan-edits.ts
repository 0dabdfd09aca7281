import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { Tag } from '@/api/types';
import { useAccount } from '@/session/context';
import { EMPTY_QUEUE_STATE, type DroppedEditState, type ScanEdit } from '@/sync/edit-queue';

import { queryKeys } from './keys';

const EMPTY_QUEUE_STORE = createStore(() => EMPTY_QUEUE_STATE);
const EMPTY_DROPPED_EDIT_STORE = createStore<DroppedEditState>(() => ({ droppedEdit: null }));
const NO_LABELS: string[] = [];

interface ScanEdits {
    setNote(note: string): void;
    setTags(tags: string[]): void;
    isNotePending: boolean;
    areTagsPending: boolean;
}

/** Returns the unacknowledged edits that pass isIncluded; other edits cause no render. */
export function usePendingEdits(isIncluded: (edit: ScanEdit) => boolean): ScanEdit[] {
    return useStore(
        useAccount()?.editQueue.store ?? EMPTY_QUEUE_STORE,
        useShallow((state) => state.edits.filter(isIncluded)),
    );
}

export function useUnsentEditCount(): number {
    const store = useAccount()?.editQueue.store ?? EMPTY_QUEUE_STORE;
    return useStore(store, (state) => state.edits.length);
}

/** An edit is stored before its setter returns, so setNote suits every keystroke. */
export function useScanEdits(scanId: string): ScanEdits {
    const editQueue = useAccount()?.editQueue;
    const edits = usePendingEdits((edit) => edit.scanId === scanId);
    return {
        setNote: useCallback(
            (note: string) => editQueue?.addEdit({ scanId, field: 'note', value: note }),
            [editQueue, scanId],
        ),
        setTags: useCallback(
            (tags: string[]) => editQueue?.addEdit({ scanId, field: 'tags', value: tags }),
            [editQueue, scanId],
        ),
        isNotePending: edits.some((edit) => edit.field === 'note'),
        areTagsPending: edits.some((edit) => edit.field === 'tags'),
    };
}

/** message explains the last edit that the server rejected. */
export function useDroppedEdit(): { message: string | null; dismissMessage(): void } {
    const { t } = useTranslation('errors');
    const store = useAccount()?.editQueue.droppedEditStore ?? EMPTY_DROPPED_EDIT_STORE;
    const { droppedEdit } = useStore(store);
    const dismissMessage = useCallback(() => store.setState({ droppedEdit: null }), [store]);
    if (!droppedEdit) {
        return { message: null, dismissMessage };
    }
    const reason = hasErrorCode(droppedEdit.error, 'not_found')
        ? t('droppedEdit.scanDeleted')
        : getErrorMessage(droppedEdit.error);
    return { message: t(`droppedEdit.${droppedEdit.field}`, { reason }), dismissMessage };
}

function selectLabels(tags: Tag[]): string[] {
    return tags.map((tag) => tag.label);
}

/** The labels of the account's tags, most used first. */
export function useTagSuggestions(): string[] {
    const account = useAccount();
    const { data: labels = NO_LABELS } = useQuery({
        queryKey: queryKeys.tags(account?.userId),
        queryFn: account ? async () => (await account.http.get<Tag[]>('/tags')).data : skipToken,
        select: selectLabels,
    });
    return labels;
}
