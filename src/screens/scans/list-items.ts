import type { ListedScan } from '@/api/types';
import { normalizeTag } from '@/helpers/tags';

export type ListItem =
    | { type: 'month'; key: string; firstDate: string }
    | { type: 'scan'; key: string; scan: ListedScan; hasSharedDate: boolean };

/** scans is sorted by time, so scans of one date are adjacent. */
function hasSharedDate(scans: ListedScan[], index: number): boolean {
    return [scans[index - 1], scans[index + 1]].some(
        (neighbor) => neighbor?.localDate === scans[index]?.localDate,
    );
}

/**
 * Returns the scans that have selectedTag (all of them for null), each month under its heading.
 * Scans from different time zones can interleave two months, so equal months are merged.
 */
export function buildListItems(scans: ListedScan[], selectedTag: string | null): ListItem[] {
    const itemsByMonth = new Map<string, ListItem[]>();
    for (const [index, scan] of scans.entries()) {
        if (selectedTag !== null && !scan.tags.some((tag) => normalizeTag(tag) === selectedTag)) {
            continue;
        }
        const month = scan.localDate.slice(0, 'YYYY-MM'.length);
        const items = itemsByMonth.get(month) ?? [
            { type: 'month', key: month, firstDate: `${month}-01` },
        ];
        items.push({
            type: 'scan',
            key: scan.id,
            scan,
            hasSharedDate: hasSharedDate(scans, index),
        });
        itemsByMonth.set(month, items);
    }
    return [...itemsByMonth.values()].flat();
}

export interface TagOption {
    /** The normalized tag. */
    value: string;
    label: string;
    scanCount: number;
}

/** Returns the distinct tags of scans, most used first. */
export function listTagOptions(scans: ListedScan[]): TagOption[] {
    const options = new Map<string, TagOption>();
    for (const label of scans.flatMap((scan) => scan.tags)) {
        const value = normalizeTag(label);
        const option = options.get(value) ?? { value, label, scanCount: 0 };
        option.scanCount += 1;
        options.set(value, option);
    }
    return [...options.values()].sort((first, second) => second.scanCount - first.scanCount);
}
