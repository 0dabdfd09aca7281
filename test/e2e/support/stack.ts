import path from 'node:path';

import { SERVER_DIRECTORY } from '../../../scripts/server-stack';

/** USE_DEV_STACK=1 runs the tests against a running `npm run dev`, with no export to wait for. */
export const IS_DEV_STACK = process.env.USE_DEV_STACK === '1';

export const PORTS = IS_DEV_STACK
    ? { api: 5050, simulator: 5051, preview: 8081 }
    : { api: 5150, simulator: 5151, preview: 8181 };

export const API_URL = `http://localhost:${PORTS.api}`;
export const SIMULATOR_URL = `http://localhost:${PORTS.simulator}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const DATA_DIRECTORY = path.join(SERVER_DIRECTORY, IS_DEV_STACK ? '.data' : '.data/e2e');
