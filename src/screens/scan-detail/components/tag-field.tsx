import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/buttons/chip';
import { IconButton } from '@/components/buttons/icon-button';
import { FieldError } from '@/components/forms/field-error';
import { Input } from '@/components/forms/input';
import { Text } from '@/components/primitives/text';
import { useTagSuggestions } from '@/queries/scan-edits';

import {
    getTagError,
    MAXIMUM_TAG_COUNT,
    MAXIMUM_TAG_LENGTH,
    selectSuggestions,
    type TagError,
} from '../annotation-rules';
import { SectionHeader } from './section-header';

const TAG_ERROR_KEYS = {
    tooLong: 'common:validation.tooLong',
    duplicate: 'tags.duplicate',
} as const;

const styles = StyleSheet.create((theme) => ({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(2) },
}));

interface TagFieldProps {
    tags: string[];
    draft: string;
    isPending: boolean;
    onChange(tags: string[]): void;
    onChangeDraft(draft: string): void;
}

/** Tags and suggestions are above the input, where the keyboard cannot cover them. */
export const TagField = memo(function TagField({
    tags,
    draft,
    isPending,
    onChange,
    onChangeDraft,
}: TagFieldProps): ReactNode {
    const { t } = useTranslation(['detail', 'common']);
    const usedTags = useTagSuggestions();
    const [tagError, setTagError] = useState<TagError | null>(null);

    const isFull = tags.length >= MAXIMUM_TAG_COUNT;
    const suggestions = isFull ? [] : selectSuggestions(usedTags, tags, draft);

    function changeDraft(text: string): void {
        setTagError(null);
        onChangeDraft(text);
    }

    function addTag(text: string): void {
        const error = getTagError(text, tags);
        setTagError(error);
        if (!error && text.trim() !== '') {
            onChange([...tags, text.trim()]);
            onChangeDraft('');
        }
    }

    return (
        <>
            <SectionHeader title={t('tags.title')} isPending={isPending}>
                <Text variant="footnote" color="secondaryText" isTabular>
                    {t('counter', { length: tags.length, maximum: MAXIMUM_TAG_COUNT })}
                </Text>
            </SectionHeader>
            {tags.length + suggestions.length > 0 && (
                <View style={styles.chips}>
                    {tags.map((tag) => (
                        <Chip
                            key={tag}
                            label={tag}
                            accessibleLabel={t('tags.remove', { tag })}
                            trailingIcon={X}
                            onPress={() => onChange(tags.filter((otherTag) => otherTag !== tag))}
                        />
                    ))}
                    {suggestions.map((tag) => (
                        <Chip
                            key={tag}
                            label={tag}
                            accessibleLabel={t('tags.addSuggestion', { tag })}
                            trailingIcon={Plus}
                            isOutlined
                            onPress={() => addTag(tag)}
                        />
                    ))}
                </View>
            )}
            {isFull ? (
                <Text variant="caption" color="secondaryText">
                    {t('tags.full', { maximum: MAXIMUM_TAG_COUNT })}
                </Text>
            ) : (
                <Input
                    label={t('tags.input')}
                    placeholder={t('tags.input')}
                    value={draft}
                    isInvalid={tagError !== null}
                    autoCapitalize="none"
                    autoComplete="off"
                    returnKeyType="done"
                    trailing={
                        <IconButton
                            icon={Plus}
                            label={t('tags.add')}
                            variant="control"
                            isDisabled={draft.trim() === ''}
                            onPress={() => addTag(draft)}
                        />
                    }
                    onChangeText={changeDraft}
                    onSubmitEditing={() => addTag(draft)}
                />
            )}
            {tagError && (
                <FieldError
                    message={t(TAG_ERROR_KEYS[tagError], { maximum: MAXIMUM_TAG_LENGTH })}
                />
            )}
        </>
    );
});
