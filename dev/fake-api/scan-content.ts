import { Buffer } from 'node:buffer';

import { isReadyScan } from '@/api/scan-state';
import type { Scan } from '@/api/types';
import { getStoredValue, METRIC_KEYS } from '@/helpers/metrics';
import { sortScans } from '@/queries/scan-list';

import type { FakeState } from './state';
import { ResponseError } from './types';

const CONTOUR_POINT_COUNT = 12;

/** Each contour is a regular polygon on a circle of the site's circumference. */
function createContoursJson({ measurements }: Scan): string {
    const contours = measurements.map(({ site, valueCm }) => {
        const radiusM = valueCm / 100 / (2 * Math.PI);
        const points = Array.from({ length: CONTOUR_POINT_COUNT }, (_, index) => {
            const angle = (2 * Math.PI * index) / CONTOUR_POINT_COUNT;
            return [radiusM * Math.cos(angle), 1, radiusM * Math.sin(angle)];
        });
        return { site, points };
    });
    return JSON.stringify({ formatVersion: 1, contours });
}

/** Unless a test has set it, a file other than contours.json holds `SCAN_ID/NAME`. */
export function getFileContent(state: FakeState, scan: Scan | undefined, name = ''): Uint8Array {
    if (!scan || !isReadyScan(scan)) {
        throw new ResponseError(404, 'not_found');
    }
    const defaultText = name === 'contours.json' ? createContoursJson(scan) : `${scan.id}/${name}`;
    return Buffer.from(state.files.get(name) ?? defaultText);
}

/** One row for each ready scan, oldest first, with the stored values. */
export function createCsv(scans: Iterable<Scan>): Uint8Array {
    const rows = sortScans(scans)
        .reverse()
        .filter(isReadyScan)
        .map((scan) => [scan.localDate, ...METRIC_KEYS.map((key) => getStoredValue(scan, key))]);
    const lines = [['date', ...METRIC_KEYS], ...rows].map((row) => `${row.join(',')}\r\n`);
    return Buffer.from(lines.join(''));
}
