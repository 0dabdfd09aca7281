import { execSync } from 'node:child_process';
import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

import { loadSettings, prepareServer, runServer } from '../../../scripts/server-stack';

import { API_URL, DATA_DIRECTORY, PORTS, PREVIEW_URL, SIMULATOR_URL } from './stack';

function replacePath(address: string, pathname: string) {
    return Object.assign(new URL(address), { pathname }).href;
}

loadSettings();
Object.assign(process.env, {
    DATABASE_URL: replacePath(process.env.DATABASE_URL ?? 'postgresql://localhost', '/statura_e2e'),
    REDIS_URL: replacePath(process.env.REDIS_URL ?? 'redis://localhost', '/14'),
    API_HOST: '127.0.0.1',
    API_PORT: PORTS.api,
    SIMULATOR_PORT: PORTS.simulator,
    PREVIEW_ORIGIN: PREVIEW_URL,
    DATA_DIRECTORY,
    EXPO_PUBLIC_API_URL: API_URL,
    EXPO_PUBLIC_SIMULATOR_URL: SIMULATOR_URL,
});

prepareServer(['--reset']);
execSync('npx expo export --platform web --output-dir dist dev', { stdio: 'inherit' });
runServer();
createServer((request, response) =>
    serveFiles(request, response, {
        public: 'dev/dist',
        rewrites: [{ source: '**', destination: '/index.html' }],
    }),
).listen(PORTS.preview, 'localhost');
