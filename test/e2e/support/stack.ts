import path from 'node:path';

import { loadSettings, SERVER_DIRECTORY } from '../../../scripts/server-stack';

/** USE_DEV_STACK=1 runs the tests against a running `npm run dev`, with no export to wait for. */
export const IS_DEV_STACK = process.env.USE_DEV_STACK === '1';

export const PORTS = IS_DEV_STACK
    ? { api: 5050, simulator: 5051, preview: 8081 }
    : { api: 5150, simulator: 5151, preview: 8181 };

export const API_URL = `http://localhost:${PORTS.api}`;
export const SIMULATOR_URL = `http://localhost:${PORTS.simulator}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const DATA_DIRECTORY = path.join(SERVER_DIRECTORY, IS_DEV_STACK ? '.data' : '.data/e2e');

function replacePath(address: string, pathname: string) {
    return Object.assign(new URL(address), { pathname }).href;
}

/** Points child processes at the test stack's own database, ports and data directory. */
export function loadTestSettings() {
    loadSettings();
    const databaseUrl = process.env.DATABASE_URL ?? 'postgresql://localhost';
    const redisUrl = process.env.REDIS_URL ?? 'redis://localhost';
    Object.assign(process.env, {
        DATABASE_URL: replacePath(databaseUrl, '/statura_e2e'),
        REDIS_URL: replacePath(redisUrl, '/14'),
        API_HOST: '127.0.0.1',
        API_PORT: PORTS.api,
        SIMULATOR_PORT: PORTS.simulator,
        PREVIEW_ORIGIN: PREVIEW_URL,
        DATA_DIRECTORY,
        EXPO_PUBLIC_API_URL: API_URL,
        EXPO_PUBLIC_SIMULATOR_URL: SIMULATOR_URL,
    });
}
