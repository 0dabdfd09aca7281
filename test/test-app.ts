import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { Scan, Scanner, User } from '@/api/types';
import { Session } from '@/session/session';

import { FakeApi } from '../dev/fake-api';
import type { FakeAccount } from '../dev/fake-api/types';
import { buildSample, buildScan, buildUser, TEST_PASSWORD } from './factories';
import { createFakeServices, type FakeServices } from './fakes';

/** React renders only when an act scope ends, so a long advance is split into several scopes. */
const MAXIMUM_TIME_STEP_COUNT = 10;
const MINIMUM_TIME_STEP_MS = 1000;

export interface TestAppOptions {
    mode?: 'account' | 'signedOut' | 'sample';
    user?: Partial<User>;
    /** The account's scans, or in sample mode the sample's. */
    scans?: Scan[];
    scanner?: Scanner | null;
    /** The fake clock's start, as an ISO instant. */
    now?: string;
    /** Runs before the first launch. */
    prepareApp?(app: TestApp): unknown;
}

export interface TestApp {
    api: FakeApi;
    account: FakeAccount;
    services: FakeServices;
    advanceTime(durationMs: number): Promise<void>;
    /** Calls action inside act, and resolves once its requests have settled. */
    runAction(action: () => unknown): Promise<void>;
    setOffline(isOffline: boolean): Promise<void>;
    enterForeground(): Promise<void>;
}

function buildSampleScans(sampleId: string): Scan[] {
    return [
        buildScan({ id: `${sampleId}-1`, localDate: '2026-01-05', weightKg: 78, bodyFatPct: 34 }),
        buildScan({ id: `${sampleId}-2`, localDate: '2026-10-05', weightKg: 70, bodyFatPct: 28 }),
    ];
}

/** Runs immediate timers and the renders that they cause, until no new request follows. */
async function settleApp(api: FakeApi): Promise<void> {
    let idleRoundCount = 0;
    while (idleRoundCount < 2) {
        const requestCount = api.requests.length;
        await act(() => jest.advanceTimersByTimeAsync(1));
        idleRoundCount = api.requests.length === requestCount ? idleRoundCount + 1 : 0;
    }
}

async function advanceTime(api: FakeApi, durationMs: number): Promise<void> {
    const stepMs = Math.max(MINIMUM_TIME_STEP_MS, Math.ceil(durationMs / MAXIMUM_TIME_STEP_COUNT));
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
        await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
    }
    await settleApp(api);
}

/** Creates a fake server and a phone whose storage is in the given mode, with no scans cached. */
export async function createTestApp(options: TestAppOptions): Promise<TestApp> {
    const { mode = 'account', user, scans, scanner = null, now, prepareApp } = options;
    jest.useFakeTimers({ now: now ? Date.parse(now) : Date.now() });

    const api = new FakeApi();
    const account = api.addAccount(
        { user: buildUser(user), password: TEST_PASSWORD, scanner },
        mode === 'sample' ? [] : scans,
    );
    const sampleScans = mode === 'sample' && scans ? scans : buildSampleScans('maya');
    const sample = api.addSample(buildSample(), sampleScans);
    for (const [id, displayName, goal] of [
        ['jonas', 'Jonas', 'building_muscle'],
        ['victor', 'Victor', 'getting_back_in_shape'],
    ] as const) {
        api.addSample(buildSample({ id, displayName, goal, sex: 'male' }), buildSampleScans(id));
    }

    const services = createFakeServices({ adapter: api.adapter });
    const session = new Session(services, services.storage);
    if (mode === 'account') {
        await session.openNewAccount(api.createSession(account));
    } else if (mode === 'sample') {
        session.store.setState({ sample });
    }
    session.close();

    const app: TestApp = {
        api,
        account,
        services,
        advanceTime: (durationMs) => advanceTime(api, durationMs),
        async runAction(action) {
            await act(async () => void action());
            await settleApp(api);
        },
        async setOffline(isOffline) {
            api.isReachable = !isOffline;
            await app.runAction(() => services.networkMonitor.setConnected(!isOffline));
        },
        async enterForeground() {
            focusManager.setFocused(false);
            await app.runAction(() => focusManager.setFocused(true));
        },
    };
    await prepareApp?.(app);
    return app;
}
