import dayjs from 'dayjs';

import type { ReadyScan } from '@/api/types';
import { formatIsoDate } from '@/helpers/dates';

export const RANGES = ['month', 'quarter', 'year', 'all'] as const;

export type Range = (typeof RANGES)[number];

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

/** Returns the scans dated on or after the first day of the range that ends on endDate. */
export function filterScansByRange(scans: ReadyScan[], range: Range, endDate: string): ReadyScan[] {
    if (range === 'all') {
        return scans;
    }
    const startDate = formatIsoDate(dayjs(endDate).subtract(MONTH_COUNTS[range], 'month'));
    return scans.filter(({ localDate }) => localDate >= startDate);
}
