import { SLOW_RESULT_MS } from '@/api/scan-state';
import type { CapturePhase, Scan } from '@/api/types';

const SECOND_MS = 1_000;
const MINUTE_MS = 60_000;

/** starting lasts until the scanner's next heartbeat picks up the capture. */
export type Stage = 'starting' | CapturePhase | 'processing' | 'done';

/** The scanner protocol fixes the duration of a timed stage. The others are typical durations. */
const CAPTURE_STAGES = [
    { stage: 'starting', durationMs: 1_000, isTimed: false },
    { stage: 'countdown', durationMs: 10_000, isTimed: true },
    { stage: 'weighing', durationMs: 3_000, isTimed: false },
    { stage: 'rotating', durationMs: 20_000, isTimed: true },
] as const;

// These two count from the end of the capture, so each covers uploading and processing.
const TYPICAL_RESULT_MS = 10_000;
const RESULT_TIMEOUT_MS = 15 * MINUTE_MS;

const MAXIMUM_UNTIMED_FRACTION = 0.95;
const ESTIMATE_STEP_SECONDS = 5;
const ASSUMED_UPLOAD_BYTES_PER_MS = 1_000;

/** The time until the results. `upperBound` and `timeout` count minutes until a limit. */
interface Estimate {
    kind: 'seconds' | 'minutes' | 'upperBound' | 'timeout';
    count: number;
}

export interface Progress {
    stage: Stage;
    /** From 0 to 1. Uploading and processing of a capture share one range. */
    fraction: number;
    /** Set only in a timed stage. */
    remainingSeconds: number | null;
    estimate: Estimate | null;
}

/** Approaches its maximum and never completes, because the stage's end is unknown. */
function getUntimedFraction(elapsedMs: number, typicalMs: number): number {
    return MAXIMUM_UNTIMED_FRACTION * (1 - Math.exp((-3 * elapsedMs) / typicalMs));
}

function roundEstimate(remainingMs: number): Estimate {
    if (remainingMs > MINUTE_MS) {
        return { kind: 'minutes', count: Math.round(remainingMs / MINUTE_MS) };
    }
    const stepCount = Math.ceil(remainingMs / SECOND_MS / ESTIMATE_STEP_SECONDS);
    return { kind: 'seconds', count: stepCount * ESTIMATE_STEP_SECONDS };
}

function estimateResult(elapsedMs: number): Estimate {
    if (elapsedMs < TYPICAL_RESULT_MS) {
        return roundEstimate(TYPICAL_RESULT_MS - elapsedMs);
    }
    if (elapsedMs < SLOW_RESULT_MS) {
        return { kind: 'upperBound', count: Math.ceil((SLOW_RESULT_MS - elapsedMs) / MINUTE_MS) };
    }
    const remainingMinutes = Math.ceil((RESULT_TIMEOUT_MS - elapsedMs) / MINUTE_MS);
    return { kind: 'timeout', count: Math.max(1, remainingMinutes) };
}

function getStage({ state, capturePhase }: Pick<Scan, 'state' | 'capturePhase'>): Stage {
    if (state === 'capturing') {
        return capturePhase ?? 'starting';
    }
    return state === 'uploading' || state === 'processing' ? state : 'done';
}

/** Returns the progress of scan, which the server reported responseAgeMs ago. */
export function getScanProgress(
    scan: Pick<Scan, 'state' | 'capturePhase' | 'phaseElapsedMs'>,
    responseAgeMs: number,
): Progress {
    const stage = getStage(scan);
    if (stage === 'done') {
        return { stage, fraction: 1, remainingSeconds: null, estimate: null };
    }

    const elapsedMs = (scan.phaseElapsedMs ?? 0) + Math.max(0, responseAgeMs);
    const stageIndex = CAPTURE_STAGES.findIndex((candidate) => candidate.stage === stage);
    const captureStage = CAPTURE_STAGES[stageIndex];
    if (!captureStage) {
        const fraction = getUntimedFraction(elapsedMs, TYPICAL_RESULT_MS);
        return { stage, fraction, remainingSeconds: null, estimate: estimateResult(elapsedMs) };
    }

    const { durationMs, isTimed } = captureStage;
    const stageRemainingMs = Math.max(0, durationMs - elapsedMs);
    const laterStagesMs = CAPTURE_STAGES.slice(stageIndex + 1).reduce(
        (totalMs, laterStage) => totalMs + laterStage.durationMs,
        TYPICAL_RESULT_MS,
    );
    return {
        stage,
        fraction: isTimed
            ? Math.min(1, elapsedMs / durationMs)
            : getUntimedFraction(elapsedMs, durationMs),
        // Zero would invite the user to move before the scanner has reported the stage's end.
        remainingSeconds: isTimed ? Math.max(1, Math.ceil(stageRemainingMs / SECOND_MS)) : null,
        estimate: roundEstimate(stageRemainingMs + laterStagesMs),
    };
}

/** Returns the progress of a file upload that has sent fraction of sizeBytes in elapsedMs. */
export function getUploadProgress(
    fraction: number,
    elapsedMs: number,
    sizeBytes: number,
): Progress {
    const isRateKnown = fraction > 0 && elapsedMs >= SECOND_MS;
    const durationMs = isRateKnown ? elapsedMs / fraction : sizeBytes / ASSUMED_UPLOAD_BYTES_PER_MS;
    return {
        stage: 'uploading',
        fraction,
        remainingSeconds: null,
        estimate: roundEstimate((1 - fraction) * durationMs + TYPICAL_RESULT_MS),
    };
}
