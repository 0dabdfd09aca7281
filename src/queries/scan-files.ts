import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { downloadBytes } from '@/api/requests';
import type { ListedScan, ScanFileName } from '@/api/types';
import { useServices } from '@/services/context';
import { useSession } from '@/session/context';
import type { Session } from '@/session/session';
import { getCacheName } from '@/sync/file-store';

import { queryKeys } from './keys';
import { getSamplesOptions } from './options';

/** In the order in which screens need them. */
const SCAN_FILE_NAMES: ScanFileName[] = [
    'thumbnail.webp',
    'front.webp',
    'model.glb',
    'contours.json',
    'back.webp',
    'left.webp',
    'right.webp',
    'surface.json',
];

async function downloadSampleFile(
    { queryClient, publicHttp }: Session,
    scanId: string,
    name: ScanFileName,
): Promise<Uint8Array<ArrayBuffer>> {
    const samples = await queryClient.fetchQuery(getSamplesOptions(publicHttp));
    const sample = samples.find(({ scanIds }) => scanIds.includes(scanId));
    if (!sample) {
        throw new Error(`scanId ${scanId} belongs to no sample profile`);
    }
    return downloadBytes(publicHttp, `/samples/${sample.id}/scans/${scanId}/files/${name}`);
}

function loadScanFile(session: Session, scan: ListedScan, name: ScanFileName): Promise<string> {
    return session.fileStore.loadScanFile(scan, name, () =>
        scan.isSample
            ? downloadSampleFile(session, scan.id, name)
            : downloadBytes(session.getAccount().http, `/scans/${scan.id}/files/${name}`),
    );
}

function useScanFile<Content>(
    scan: ListedScan | undefined,
    name: ScanFileName,
    format: 'uri' | 'base64' | 'json',
    readContent: (file: { cacheName: string; uri: string }) => Content | Promise<Content>,
): UseQueryResult<Content> {
    const session = useSession();
    return useQuery({
        queryKey: queryKeys.scanFile(scan, name, format),
        queryFn: scan
            ? async () => {
                  const uri = await loadScanFile(session, scan, name);
                  return readContent({ cacheName: getCacheName(scan, name), uri });
              }
            : skipToken,
        // Content never changes, but the system can evict the file behind a URI at any time.
        staleTime: format === 'uri' ? 0 : Infinity,
        gcTime: 0,
    });
}

export function useScanFileUri(
    scan: ListedScan | undefined,
    name: ScanFileName,
): UseQueryResult<string> {
    return useScanFile(scan, name, 'uri', ({ uri }) => uri);
}

export function useScanFileBase64(
    scan: ListedScan | undefined,
    name: ScanFileName,
): UseQueryResult<string> {
    const { fileCache } = useServices();
    return useScanFile(scan, name, 'base64', ({ cacheName }) => fileCache.readBase64(cacheName));
}

/** Callers share the parsed result, so all callers for one name must pass the same parseJson. */
export function useScanFileJson<Content>(
    scan: ListedScan | undefined,
    name: ScanFileName,
    parseJson: (json: unknown) => Content,
): UseQueryResult<Content> {
    const { fileCache } = useServices();
    return useScanFile(scan, name, 'json', async ({ cacheName }) =>
        parseJson(JSON.parse(await fileCache.readText(cacheName))),
    );
}

/** Downloads every file of the ready scans into the file cache, for use offline. */
export function usePrefetchScanFiles(scans: ListedScan[]): void {
    const session = useSession();
    useQueries({
        queries: [...new Set(scans)].map((scan) => ({
            queryKey: queryKeys.scanFilePrefetch(scan),
            queryFn: async () => {
                for (const name of SCAN_FILE_NAMES) {
                    await loadScanFile(session, scan, name);
                }
                return null;
            },
            notifyOnChangeProps: [],
        })),
    });
}
