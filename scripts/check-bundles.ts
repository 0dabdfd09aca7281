import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { loadSettings } from './server-stack';

const MAXIMUM_BUNDLE_BYTES = 7_000_000;
const NON_PRODUCTION_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*\.test\./;

function checkBundle(platform: string): void {
    const directory = `dist/_expo/static/js/${platform}`;
    const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!bundleName) {
        throw new Error(`${directory} has no Hermes bundle`);
    }
    const bundlePath = path.join(directory, bundleName);
    const { sources }: { sources: string[] } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    const { size } = statSync(bundlePath);
    console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB`);

    if (!sources.includes('/src/root.tsx')) {
        throw new Error(
            `${platform} source map does not list /src/root.tsx; its path format changed`,
        );
    }
    const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
    if (nonProductionSources.length > 0) {
        throw new Error(`${platform} bundle contains ${nonProductionSources.join(', ')}`);
    }
    if (size > MAXIMUM_BUNDLE_BYTES) {
        throw new Error(`${platform} bundle has ${size} bytes; maximum is ${MAXIMUM_BUNDLE_BYTES}`);
    }
}

loadSettings();
execSync('npx expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });
checkBundle('ios');
checkBundle('android');
