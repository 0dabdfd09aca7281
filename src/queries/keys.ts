import type { QueryKey } from '@tanstack/react-query';

import type { ListedScan, ScanFileName } from '@/api/types';

/** An id is undefined in a mode that has no such owner; that query never runs. */
export const queryKeys = {
    user: (userId: string | undefined): QueryKey => ['user', userId],
    tags: (userId: string | undefined): QueryKey => ['tags', userId],
    scanner: (userId: string | undefined): QueryKey => ['scanner', userId],
    samples: (): QueryKey => ['samples'],
    /** ownerId is the id of a user or of a sample profile. */
    scans: (ownerId: string | undefined): QueryKey => ['scans', ownerId],
    allScanProgress: (): QueryKey => ['scanProgress'],
    scanProgress: (scanId: string | null): QueryKey => ['scanProgress', scanId],
    scanFile: (scan: ListedScan | undefined, name: ScanFileName, format: string): QueryKey => [
        'scanFile',
        scan?.id,
        scan?.metricsVersion,
        name,
        format,
    ],
    scanFilePrefetch: (scan: ListedScan): QueryKey => [
        'scanFilePrefetch',
        scan.id,
        scan.metricsVersion,
    ],
    grantedMetrics: (userId: string | undefined): QueryKey => ['grantedMetrics', userId],
};
