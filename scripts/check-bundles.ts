import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { loadSettings } from './server-stack';

const MAXIMUM_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERNS = [
    /^\/(dev|test)\//,
    /^\/src\/.*\.test\./,
    // Code for Node.js or a browser.
    /\/node_modules\/(ws|xmlhttprequest-ssl|react-dom|react-native-web)\//,
    /\.node\.js$/,
    // The viewer page's HTML string already contains three.js.
    /\/node_modules\/three\//,
];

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
    const forbiddenSources = sources.filter((source) =>
        FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
    );
    if (forbiddenSources.length > 0) {
        throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
    if (size > MAXIMUM_BUNDLE_BYTES) {
        throw new Error(`${platform} bundle has ${size} bytes; maximum is ${MAXIMUM_BUNDLE_BYTES}`);
    }
}

loadSettings();
execSync('npx expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });
checkBundle('ios');
checkBundle('android');
