import type { CapturePhase } from '@/api/types';

import { getScanProgress, getUploadProgress } from './progress';

function getCaptureProgress(
    capturePhase: CapturePhase | null,
    phaseElapsedMs: number,
    responseAgeMs = 0,
) {
    return getScanProgress({ state: 'capturing', capturePhase, phaseElapsedMs }, responseAgeMs);
}

function getProcessingProgress(phaseElapsedMs: number) {
    return getScanProgress({ state: 'processing', capturePhase: null, phaseElapsedMs }, 0);
}

describe('getScanProgress', () => {
    test('a capture with no phase is starting', () => {
        expect(getCaptureProgress(null, 0).stage).toBe('starting');
    });

    test('adds the age of the response to the elapsed time', () => {
        expect(getCaptureProgress('rotating', 10_000, 2_000)).toMatchObject({
            fraction: 0.6,
            remainingSeconds: 8,
        });
    });

    test('ignores a negative response age', () => {
        expect(getCaptureProgress('countdown', 0, -200).remainingSeconds).toBe(10);
    });

    test('an overdue timed stage stays at one second', () => {
        expect(getCaptureProgress('rotating', 25_000)).toMatchObject({
            fraction: 1,
            remainingSeconds: 1,
        });
    });

    test('an untimed stage never completes by the clock', () => {
        expect(getCaptureProgress('weighing', 600_000)).toMatchObject({
            fraction: 0.95,
            remainingSeconds: null,
        });
    });

    test.each([
        ['countdown', 0, 45],
        ['weighing', 0, 35],
        ['weighing', 20_000, 30],
        ['rotating', 12_000, 20],
    ] as const)('%s at %i ms estimates %i seconds', (phase, elapsedMs, expectedCount) => {
        expect(getCaptureProgress(phase, elapsedMs).estimate).toEqual({
            kind: 'seconds',
            count: expectedCount,
        });
    });

    test.each([
        [9_999, 'seconds', 5],
        [10_000, 'upperBound', 5],
        [299_999, 'upperBound', 1],
        [300_000, 'timeout', 10],
        [960_000, 'timeout', 1],
    ])('processing at %i ms estimates %s %i', (elapsedMs, kind, count) => {
        expect(getProcessingProgress(elapsedMs).estimate).toEqual({ kind, count });
    });

    test('a ready scan is complete', () => {
        const progress = getScanProgress(
            { state: 'ready', capturePhase: null, phaseElapsedMs: null },
            0,
        );

        expect(progress).toEqual({
            stage: 'done',
            fraction: 1,
            remainingSeconds: null,
            estimate: null,
        });
    });
});

describe('getUploadProgress', () => {
    test('estimates from the file size before any byte is sent', () => {
        expect(getUploadProgress(0, 5_000, 20_000_000).estimate).toEqual({
            kind: 'seconds',
            count: 30,
        });
    });

    test('estimates from the measured rate afterwards', () => {
        expect(getUploadProgress(0.25, 60_000, 20_000_000).estimate).toEqual({
            kind: 'minutes',
            count: 3,
        });
    });
});
