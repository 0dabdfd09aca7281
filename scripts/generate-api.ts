import { execFileSync, execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { PYTHON, SERVER_DIRECTORY } from './server-stack';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.ts';

/** Writes content to filePath. With --check, fails instead when the file differs. */
function updateFile(filePath: string, content: Buffer): void {
    if (!process.argv.includes('--check')) {
        writeFileSync(filePath, content);
    } else if (!content.equals(readFileSync(filePath))) {
        console.error(`${filePath} is out of date; run: npm run generate:api`);
        process.exit(1);
    }
}

updateFile(
    OPENAPI_PATH,
    execFileSync(PYTHON, ['-m', 'statura.openapi'], { cwd: SERVER_DIRECTORY }),
);
const types = execSync(`npx openapi-typescript ${OPENAPI_PATH} --default-non-nullable=false`);
updateFile(TYPES_PATH, execSync(`npx prettier --stdin-filepath ${TYPES_PATH}`, { input: types }));
