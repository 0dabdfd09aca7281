import { type ReactNode, useState } from 'react';

import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { countCharacters } from '@/helpers/validation';
import { useScanEdits } from '@/queries/scan-edits';
import { useScan } from '@/queries/scans';

import { MAXIMUM_NOTE_LENGTH } from '../annotation-rules';
import { NoteField } from './note-field';
import { TagField } from './tag-field';

/**
 * Saves the note and tags as they change. A note over the limit and a tag not yet added are
 * drafts: they stay in their fields, and leaving the screen asks first.
 */
export function AnnotationEditor({ scanId }: { scanId: string }): ReactNode {
    const { data: scan } = useScan(scanId);
    const { setNote, setTags, isNotePending, areTagsPending } = useScanEdits(scanId);
    const [noteDraft, setNoteDraft] = useState<string | null>(null);
    const [tagDraft, setTagDraft] = useState('');

    function changeNote(note: string): void {
        if (countCharacters(note) > MAXIMUM_NOTE_LENGTH) {
            setNoteDraft(note);
        } else {
            setNoteDraft(null);
            setNote(note);
        }
    }

    if (!scan) {
        return null;
    }
    return (
        <>
            <NoteField
                note={noteDraft ?? scan.note}
                isPending={isNotePending}
                onChange={changeNote}
            />
            <TagField
                tags={scan.tags}
                draft={tagDraft}
                isPending={areTagsPending}
                onChange={setTags}
                onChangeDraft={setTagDraft}
            />
            <UnsavedChangesGuard hasChanges={noteDraft !== null || tagDraft.trim() !== ''} />
        </>
    );
}
