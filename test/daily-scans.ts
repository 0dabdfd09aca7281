import dayjs from 'dayjs';

import { buildScan } from './factories';

/** Returns one scan for each day up to lastDate, newest first, of a slowly shrinking body. */
export function buildDailyScans(scanCount: number, lastDate: string) {
    return Array.from({ length: scanCount }, (_, ageDays) => {
        const excess =
            Math.round(ageDays / 10 + 10 * Math.sin(ageDays / 60) + 2 * Math.sin(ageDays)) / 10;
        return buildScan({
            localDate: dayjs(lastDate).subtract(ageDays, 'day').format('YYYY-MM-DD'),
            weightKg: 70 + excess,
            circumferencesCm: { waist: 80 + excess },
        });
    });
}
