/** Returns the form in which two tags that differ only by case are equal, as on the server. */
export function normalizeTag(tag: string): string {
    return tag.trim().normalize('NFC').toLowerCase();
}
