import type { ReadyScan } from '@/api/types';

export const SLOTS = ['A', 'B'] as const;

export type Slot = (typeof SLOTS)[number];
export type ScanPair = Record<Slot, ReadyScan>;
/** The scan ids that the user picked. A slot with none follows its default. */
export type Selection = Partial<Record<Slot, string>>;

/**
 * Returns two different scans from scans (newest first), or null if there are fewer than two.
 * B defaults to the latest scan. A defaults to the baseline or, if that is B, to the latest other.
 */
export function resolvePair(
    scans: ReadyScan[],
    baselineScanId: string | undefined,
    selection: Selection,
): ScanPair | null {
    const scanB =
        scans.find(({ id }) => id === selection.B) ?? scans.find(({ id }) => id !== selection.A);
    const otherScans = scans.filter((scan) => scan !== scanB);
    const scanA =
        otherScans.find(({ id }) => id === selection.A) ??
        otherScans.find(({ id }) => id === baselineScanId) ??
        otherScans[0];
    return scanA && scanB ? { A: scanA, B: scanB } : null;
}

/** Puts scanId in slot. If the other slot holds that scan, the two swap. */
export function updateSelection(
    selection: Selection,
    pair: ScanPair,
    slot: Slot,
    scanId: string,
): Selection {
    const otherScan = slot === 'A' ? pair.B : pair.A;
    return scanId === otherScan.id
        ? { A: pair.B.id, B: pair.A.id }
        : { ...selection, A: pair.A.id, [slot]: scanId };
}
