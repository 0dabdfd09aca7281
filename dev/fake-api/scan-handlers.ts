import { createHash } from 'node:crypto';

import { isImportedScan, isReadyScan } from '@/api/scan-state';
import type { Scan, ScanPage, ScanPatch, ScanRevision, Tag } from '@/api/types';
import { getIdPrefix, sortScans } from '@/queries/scan-list';

import { buildUnfinishedScan } from './factories';
import { createCsv, getFileContent } from './scan-content';
import type { FakeState } from './state';
import { ResponseError, type FakeAccount, type FakeRequest, type HandlersUnder } from './types';

type ScanHandlers = HandlersUnder<'/scans' | '/samples' | '/tags' | '/export'>;

function getRequestedScan(state: FakeState, { token, pathValues }: FakeRequest): Scan {
    const scan = state.getAccount(token).scans.get(pathValues[0] ?? '');
    if (!scan) {
        throw new ResponseError(404, 'not_found');
    }
    return scan;
}

function getSampleScans(state: FakeState, { pathValues }: FakeRequest): Scan[] {
    const sample = state.samples.get(pathValues[0] ?? '');
    if (!sample) {
        throw new ResponseError(404, 'not_found');
    }
    return sample.scans;
}

function getPage(scans: Iterable<Scan>, { query }: FakeRequest): ScanPage {
    const idPrefixes = query.idPrefixes?.split(',');
    const sortedScans = sortScans(scans).filter(
        ({ id }) => !idPrefixes || idPrefixes.includes(getIdPrefix(id)),
    );
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + (query.limit ?? 100);
    return {
        items: sortedScans.slice(startIndex, endIndex),
        nextCursor: endIndex < sortedScans.length ? String(endIndex) : null,
    };
}

function hashScans(scans: Scan[]): string {
    return createHash('md5').update(JSON.stringify(scans)).digest('hex');
}

function computeRevision(scans: Scan[]): ScanRevision {
    const idPrefixes = new Set(scans.map(({ id }) => getIdPrefix(id)));
    const entries = [...idPrefixes].map((idPrefix) => [
        idPrefix,
        hashScans(scans.filter(({ id }) => getIdPrefix(id) === idPrefix)),
    ]);
    return { revision: hashScans(scans), revisionsByIdPrefix: Object.fromEntries(entries) };
}

function countTags({ user, scans }: FakeAccount): Tag[] {
    const usageCounts = new Map<string, number>();
    for (const label of [...scans.values()].flatMap((scan) => scan.tags)) {
        usageCounts.set(label, (usageCounts.get(label) ?? 0) + 1);
    }
    return [...usageCounts]
        .map(([label, usageCount]) => ({ userId: user.id, label, usageCount }))
        .sort((first, second) => second.usageCount - first.usageCount);
}

function verifyScannerReady({ scanner }: FakeAccount): void {
    if (!scanner) {
        throw new ResponseError(409, 'scanner_not_paired');
    }
    if (scanner.status !== 'online') {
        throw new ResponseError(409, 'scanner_offline');
    }
    if (scanner.weightKg === null) {
        throw new ResponseError(409, 'no_weight');
    }
}

function getCaptureTime(
    capturedAt: string,
    timeZone: string,
): Pick<Scan, 'capturedAt' | 'timeZone' | 'localDate' | 'localTime'> {
    if (Date.parse(capturedAt) > Date.now()) {
        throw new ResponseError(422, 'date_in_future', { capturedAt: 'date_in_future' });
    }
    // The Swedish formats are YYYY-MM-DD and HH:MM.
    const localDate = new Date(capturedAt).toLocaleDateString('sv', { timeZone });
    const localTime = new Date(capturedAt).toLocaleTimeString('sv', {
        timeZone,
        timeStyle: 'short',
    });
    return { capturedAt, timeZone, localDate, localTime };
}

/** A repeated id returns the existing scan. */
function createScan(account: FakeAccount, id: string, getFields: () => Partial<Scan>): Scan {
    const scan =
        account.scans.get(id) ??
        buildUnfinishedScan({ id, userId: account.user.id, ...getFields() });
    account.scans.set(id, scan);
    return scan;
}

function patchScan(state: FakeState, scan: Scan, patch: ScanPatch): Scan {
    const { note = scan.note, tags = scan.tags, timeZone = scan.timeZone } = patch;
    if ([...note].length > 2000) {
        throw new ResponseError(422, 'note_too_long', { note: 'note_too_long' });
    }
    if (tags.length > 10) {
        throw new ResponseError(422, 'too_many_tags', { tags: 'too_many_tags' });
    }
    if (patch.weightKg !== undefined || patch.capturedAt !== undefined) {
        if (!isImportedScan(scan)) {
            throw new ResponseError(409, 'scan_not_imported');
        }
        const captureTime = getCaptureTime(patch.capturedAt ?? scan.capturedAt, timeZone);
        state.completeScan(scan.id, {
            ...captureTime,
            ...(patch.weightKg !== undefined && { weightKg: patch.weightKg }),
        });
    }
    if (patch.healthSyncedAt !== undefined && patch.metricsVersion === scan.metricsVersion) {
        state.updateScan(scan.id, { healthSyncedAt: patch.healthSyncedAt });
    }
    return state.updateScan(scan.id, { note, tags });
}

function retryScan(state: FakeState, account: FakeAccount, scan: Scan): Scan {
    const hasMesh = scan.failureReason === 'timed_out' || scan.failureReason === 'processing_error';
    if (scan.state !== 'failed' || (isImportedScan(scan) && !hasMesh)) {
        throw new ResponseError(409, 'scan_not_retryable');
    }
    if (!hasMesh) {
        verifyScannerReady(account);
    }
    return state.updateScan(scan.id, {
        state: hasMesh ? 'processing' : 'capturing',
        capturePhase: hasMesh ? null : 'countdown',
        phaseElapsedMs: 0,
        failureReason: null,
        attemptNumber: scan.attemptNumber + 1,
    });
}

export function createScanHandlers(state: FakeState): ScanHandlers {
    return {
        'GET /scans': (request) => getPage(state.getAccount(request.token).scans.values(), request),
        'GET /scans/revision': ({ token }) =>
            computeRevision([...state.getAccount(token).scans.values()]),
        'POST /scans': ({ token, body }) => {
            const account = state.getAccount(token);
            return createScan(account, body.id, () => {
                verifyScannerReady(account);
                return getCaptureTime(new Date().toISOString(), body.timeZone);
            });
        },
        'POST /scans/import': ({ token, body }) =>
            createScan(state.getAccount(token), body.id, () => {
                if (!/\.(ply|obj|stl|glb)$/i.test(body.file)) {
                    const code = 'unsupported_format';
                    throw new ResponseError(422, code, { file: code });
                }
                const captureTime = getCaptureTime(body.capturedAt, body.timeZone);
                const weightKg = Number(body.weightKg);
                return { ...captureTime, state: 'processing', scannerId: null, weightKg };
            }),
        'GET /scans/:id': (request) => getRequestedScan(state, request),
        'PATCH /scans/:id': (request) => {
            const scan = getRequestedScan(state, request);
            if (request.body.sequenceNumber !== undefined) {
                state.recordEditSequenceNumber(request.token, request.body.sequenceNumber);
            }
            return patchScan(state, scan, request.body);
        },
        'DELETE /scans/:id': (request) => {
            const account = state.getAccount(request.token);
            account.scans.delete(getRequestedScan(state, request).id);
            state.updateBaseline(account);
        },
        'POST /scans/:id/baseline': (request) => {
            const scan = getRequestedScan(state, request);
            if (!isReadyScan(scan)) {
                throw new ResponseError(409, 'scan_not_ready');
            }
            return Object.assign(state.getAccount(request.token).user, { baselineScanId: scan.id });
        },
        'POST /scans/:id/retry': (request) =>
            retryScan(state, state.getAccount(request.token), getRequestedScan(state, request)),
        'GET /scans/:id/files/:name': (request) =>
            getFileContent(state, getRequestedScan(state, request), request.pathValues[1]),
        'GET /tags': ({ token }) => countTags(state.getAccount(token)),
        'GET /export.csv': ({ token }) => createCsv(state.getAccount(token).scans.values()),
        'GET /samples': () => [...state.samples.values()].map((sample) => sample.profile),
        'GET /samples/:id/scans': (request) => getPage(getSampleScans(state, request), request),
        'GET /samples/:id/scans/:scanId/files/:name': (request) => {
            const [, scanId, name] = request.pathValues;
            const scan = getSampleScans(state, request).find(({ id }) => id === scanId);
            return getFileContent(state, scan, name);
        },
    };
}
