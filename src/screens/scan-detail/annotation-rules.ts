import { normalizeTag } from '@/helpers/tags';
import { countCharacters } from '@/helpers/validation';

export const MAXIMUM_NOTE_LENGTH = 2000;
export const MAXIMUM_TAG_LENGTH = 30;
export const MAXIMUM_TAG_COUNT = 10;
const MAXIMUM_SUGGESTION_COUNT = 5;

export type TagError = 'tooLong' | 'duplicate';

function includesTag(tags: string[], label: string): boolean {
    return tags.some((tag) => normalizeTag(tag) === normalizeTag(label));
}

/** Returns why label cannot be added to tags, or null when it can. */
export function getTagError(label: string, tags: string[]): TagError | null {
    if (countCharacters(label.trim()) > MAXIMUM_TAG_LENGTH) {
        return 'tooLong';
    }
    return includesTag(tags, label) ? 'duplicate' : null;
}

/** Returns the first of usedTags that contain typedText and are not among tags. */
export function selectSuggestions(usedTags: string[], tags: string[], typedText: string): string[] {
    return usedTags
        .filter((label) => normalizeTag(label).includes(normalizeTag(typedText)))
        .filter((label) => !includesTag(tags, label))
        .slice(0, MAXIMUM_SUGGESTION_COUNT);
}
