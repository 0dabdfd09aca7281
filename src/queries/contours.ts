import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { ListedScan } from '@/api/types';
import { SITES } from '@/helpers/metrics';

import { useScanFileJson } from './scan-files';

const contourSchema = z.object({
    site: z.enum(SITES),
    points: z.array(z.tuple([z.number(), z.number(), z.number()])),
});
const contoursFileSchema = z.object({ contours: z.array(contourSchema) });

/** The closed convex polygon along which a site was measured: [x, y, z] in meters, Y up. */
export type Contour = z.infer<typeof contourSchema>;

function parseContours(json: unknown): Contour[] {
    return contoursFileSchema.parse(json).contours;
}

export function useContours(scan: ListedScan | undefined): UseQueryResult<Contour[]> {
    return useScanFileJson(scan, 'contours.json', parseContours);
}
