import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { expect, request } from '@playwright/test';

import type { Scan, User } from '@/api/types';

import { PYTHON, SERVER_DIRECTORY } from '../../../scripts/server-stack';

import { API_URL } from './stack';

type Profile = Pick<User, 'name' | 'sex' | 'birthDate' | 'heightCm' | 'units'>;

const DEFAULT_PROFILE: Profile = {
    name: 'Nora Lind',
    sex: 'female',
    birthDate: '1990-06-12',
    heightCm: 168,
    units: 'metric',
};

export function createCredentials() {
    return { email: `nora.${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

/** Signs up through the API. `api` is a client with a session of its own. */
export async function createAccount(profileOverrides: Partial<Profile> = {}) {
    const credentials = createCredentials();
    const profile = { ...DEFAULT_PROFILE, ...profileOverrides };
    const anonymousApi = await request.newContext({ baseURL: API_URL, failOnStatusCode: true });
    const response = await anonymousApi.post('/auth/signup', {
        data: { ...credentials, ...profile },
    });
    const { accessToken } = await response.json();
    const api = await request.newContext({
        baseURL: API_URL,
        failOnStatusCode: true,
        extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
    });

    /** Returns a PLY file of a generated body with this account's sex and height. */
    function createMeshFile(weightKg: number) {
        const options = [
            `--sex=${profile.sex}`,
            `--height-cm=${profile.heightCm}`,
            `--weight-kg=${weightKg}`,
        ];
        const buffer = execFileSync(PYTHON, ['-m', 'scripts.print_capture_file', ...options], {
            cwd: SERVER_DIRECTORY,
        });
        return { name: 'body.ply', mimeType: 'application/octet-stream', buffer };
    }

    async function getScan(scanId: string): Promise<Scan> {
        return (await api.get(`/scans/${scanId}`)).json();
    }

    /** Imports a generated body dated YYYY-MM-DD, and returns the scan once it is ready. */
    async function importScan(date: string, weightKg: number, file = createMeshFile(weightKg)) {
        const id = randomUUID();
        await api.post('/scans/import', {
            multipart: {
                id,
                weightKg,
                capturedAt: `${date}T07:12:00Z`,
                timeZone: 'UTC',
                file,
            },
        });
        await expect
            .poll(async () => (await getScan(id)).state, { timeout: 120_000 })
            .toBe('ready');
        return getScan(id);
    }

    return { ...credentials, api, createMeshFile, getScan, importScan };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;
