import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
export const PYTHON = '.venv/bin/python';

const SERVER_COMMANDS = ['api', 'worker', 'beat', 'simulator', 'seed'];

/** Adds .env to the environment of child processes. Expo would look for it in dev/. */
export function loadSettings(): void {
    if (existsSync('.env')) {
        process.loadEnvFile('.env');
    }
    // The Expo CLI needs no account or hosted service, and has no terminal of its own here.
    Object.assign(process.env, {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
    });
}

/** Checks PostgreSQL and Redis and migrates the database. Exits the process on failure. */
export function prepareServer(options: string[] = []): void {
    if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
        console.error('server/.venv does not exist; run: poetry -C server install');
        process.exit(1);
    }
    const { status } = spawnSync(PYTHON, ['-m', 'dev', 'prepare', ...options], {
        cwd: SERVER_DIRECTORY,
        stdio: 'inherit',
    });
    if (status !== 0) {
        process.exit(1);
    }
}

/** Runs the server's processes and otherCommands until an interrupt or the first failure. */
export function runServer(otherCommands: ConcurrentlyCommandInput[] = []): void {
    const serverCommands = SERVER_COMMANDS.map((name) => ({
        name,
        command: `${PYTHON} -m dev ${name}`,
        cwd: SERVER_DIRECTORY,
    }));
    const { result } = concurrently([...serverCommands, ...otherCommands], {
        killOthersOn: 'failure',
        prefixColors: ['auto'],
    });
    // concurrently has already printed which command failed.
    result.then(
        () => process.exit(0),
        () => process.exit(1),
    );
}
