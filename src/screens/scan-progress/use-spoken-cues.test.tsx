import { pressButton } from '@test/interactions';
import { renderScanProgress } from '@test/render-scan';

const COUNTDOWN_CUE = 'Put your phone down, step on the platform, and hold your arms out.';
const FAILURE_CUE = 'The scan didn’t work. Please check your phone.';
const DISCONNECTION_CUE = expect.stringContaining('lost its connection');

test('speaks each cue of a capture once', async () => {
    const app = await renderScanProgress({ capturePhase: null });

    await app.updateScan({ capturePhase: 'countdown' });
    await app.updateScan({ capturePhase: 'weighing' });
    await app.updateScan({ capturePhase: 'rotating' });
    await app.updateScan({ phaseElapsedMs: 3000 });
    await app.updateScan({ state: 'uploading', capturePhase: 'uploading' });
    await app.updateScan({ state: 'processing', capturePhase: null });

    expect(app.services.speech.spokenTexts).toEqual([
        COUNTDOWN_CUE,
        'Stand still.',
        'Scanning. Hold still, and breathe normally.',
        'All done. You can step off.',
    ]);
});

test('speaks a failure', async () => {
    const app = await renderScanProgress();

    await app.updateScan({ state: 'failed', failureReason: 'capture_failed' });

    expect(app.services.speech.spokenTexts).toEqual([COUNTDOWN_CUE, FAILURE_CUE]);
});

test('speaks the cues again on a retry', async () => {
    const app = await renderScanProgress();
    await app.updateScan({ state: 'failed', failureReason: 'capture_failed' });

    await pressButton('Try again');

    expect(app.services.speech.spokenTexts).toEqual([COUNTDOWN_CUE, FAILURE_CUE, COUNTDOWN_CUE]);
});

test('speaks a lost connection', async () => {
    const app = await renderScanProgress();

    await app.setOffline(true);

    expect(app.services.speech.spokenTexts).toEqual([COUNTDOWN_CUE, DISCONNECTION_CUE]);
});

test('repeats nothing on reconnection', async () => {
    const app = await renderScanProgress();
    await app.setOffline(true);

    await app.setOffline(false);

    expect(app.services.speech.spokenTexts).toEqual([COUNTDOWN_CUE, DISCONNECTION_CUE]);
});

test.each(['processing', 'failed'] as const)('is silent for a scan opened as %s', async (state) => {
    const app = await renderScanProgress({ state });

    expect(app.services.speech.spokenTexts).toEqual([]);
});

test('mute stops the current cue', async () => {
    const app = await renderScanProgress();

    await pressButton('Mute voice guidance');

    expect(app.services.speech.stopCount).toBe(1);
});

test('mute skips the next cue', async () => {
    const app = await renderScanProgress();

    await pressButton('Mute voice guidance');
    await app.updateScan({ capturePhase: 'rotating' });

    expect(app.services.speech.spokenTexts).toEqual([COUNTDOWN_CUE]);
});
