import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import { Input } from '@/components/forms/input';
import { Text } from '@/components/primitives/text';
import { countCharacters } from '@/helpers/validation';

import { MAXIMUM_NOTE_LENGTH } from '../annotation-rules';
import { SectionHeader } from './section-header';

/** A longer note scrolls inside the field, so its counter and error stay above the keyboard. */
const VISIBLE_LINE_COUNT = 6;

interface NoteFieldProps {
    note: string;
    isPending: boolean;
    onChange(note: string): void;
}

/** The input has no maxLength, which would truncate pasted text and count an emoji as two. */
export function NoteField({ note, isPending, onChange }: NoteFieldProps): ReactNode {
    const { t } = useTranslation('detail');
    const length = countCharacters(note);
    const isTooLong = length > MAXIMUM_NOTE_LENGTH;
    return (
        <>
            <SectionHeader title={t('note.title')} isPending={isPending && !isTooLong}>
                <Text
                    variant="footnote"
                    color={isTooLong ? 'dangerText' : 'secondaryText'}
                    isTabular
                >
                    {t('counter', { length, maximum: MAXIMUM_NOTE_LENGTH })}
                </Text>
            </SectionHeader>
            {isTooLong && (
                <Notice
                    severity="error"
                    message={t('note.tooLong', { maximum: MAXIMUM_NOTE_LENGTH })}
                />
            )}
            <Input
                label={t('note.title')}
                placeholder={t('note.placeholder')}
                value={note}
                isInvalid={isTooLong}
                multiline
                numberOfLines={VISIBLE_LINE_COUNT}
                autoComplete="off"
                onChangeText={onChange}
            />
        </>
    );
}
