import { buildScan } from '@test/factories';
import { renderSessionHook } from '@test/render-session';
import { cleanupAsync } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { useScanEdits, useUnsentEditCount } from '@/queries/scan-edits';
import { useScan, useScans } from '@/queries/scans';
import { useSessionMode } from '@/session/hooks';

const SCAN_IDS = ['scan-0', 'scan-1'];

const scanIndex = fc.constantFrom(0, 1);
const route = fc.constantFrom('PATCH /scans/:id', 'POST /auth/refresh', 'GET /scans');

/** Each step's name, with the arbitraries of its arguments. */
const STEP_ARGUMENTS = {
    editNote: [scanIndex, fc.constantFrom('', 'a', 'b', 'c 🙂')],
    editTags: [scanIndex, fc.subarray(['fasted', 'morning', 'cut'])],
    setOffline: [fc.boolean()],
    setDelay: [fc.constantFrom(0, 300, 2000)],
    loseResponse: [route],
    delayEditRequest: [],
    delayRefreshRequest: [],
    deliverDelayedRequests: [],
    failRequest: [route, fc.constantFrom(408, 429, 503)],
    expireAccessTokens: [],
    refetchScans: [],
    relaunchApp: [],
};

const step = fc.oneof(
    ...Object.entries(STEP_ARGUMENTS).map(([name, arbitraries]) => ({
        // An ordering fault needs a delayed request and two edits of one field.
        weight: /edit/i.test(name) ? 4 : 1,
        arbitrary: fc.record({
            name: fc.constant(name),
            values: fc.tuple(...arbitraries),
            pauseMs: fc.constantFrom(0, 400, 1000, 5000),
        }),
    })),
);

function useSubject() {
    return {
        mode: useSessionMode(),
        unsentEditCount: useUnsentEditCount(),
        refetch: useScans().refetch,
        scans: [useScan(SCAN_IDS[0]).data, useScan(SCAN_IDS[1]).data],
        edits: [useScanEdits(SCAN_IDS[0]), useScanEdits(SCAN_IDS[1])],
    };
}

function createStepRunners({ result, api, ...app }, expectedScans) {
    return {
        editNote(index, note) {
            expectedScans[index].note = note;
            return app.runAction(() => result.current.edits[index].setNote(note));
        },
        editTags(index, tags) {
            expectedScans[index].tags = tags;
            return app.runAction(() => result.current.edits[index].setTags(tags));
        },
        setOffline: app.setOffline,
        setDelay: (delayMs) => (api.delayMs = delayMs),
        loseResponse: (route) => api.loseNextResponse(route),
        delayEditRequest: () => api.delayNextRequest('PATCH /scans/:id'),
        delayRefreshRequest: () => api.delayNextRequest('POST /auth/refresh'),
        deliverDelayedRequests: () => api.deliverDelayedRequests(),
        failRequest: (route, status) => api.failRequests(route, { status, count: 1 }),
        expireAccessTokens: () => api.expireAccessTokens(),
        refetchScans: () => app.runAction(() => result.current.refetch()),
        relaunchApp: app.relaunchApp,
    };
}

test('the last edit always shows and reaches the server, and nobody is logged out', async () => {
    const steps = fc.array(step, { minLength: 10, maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(steps, async (steps) => {
        const scans = SCAN_IDS.map((id) => buildScan({ id }));
        const app = await renderSessionHook(useSubject, { scans });
        const expectedScans = SCAN_IDS.map(() => ({ note: '', tags: [] }));
        const stepRunners = createStepRunners(app, expectedScans);

        for (const { name, values, pauseMs } of steps) {
            await stepRunners[name](...values);
            await app.advanceTime(pauseMs);
            expect(app.result.current).toMatchObject({ mode: 'account', scans: expectedScans });
        }
        app.api.clearFailures();
        app.api.delayMs = 0;
        await app.setOffline(false);
        await app.advanceTime(20_000);
        app.api.deliverDelayedRequests();
        await app.runAction(() => app.result.current.refetch());

        expect(SCAN_IDS.map((id) => app.api.getScan(id))).toMatchObject(expectedScans);
        expect(app.result.current).toMatchObject({
            mode: 'account',
            scans: expectedScans,
            unsentEditCount: 0,
        });
    });

    await fc.assert(property.afterEach(cleanupAsync), { seed: 6, numRuns: 30 });
});
