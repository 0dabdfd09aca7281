/** Bundles src/viewer/page into one HTML string, which the app loads with no network. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const VIEWER_DIRECTORY = path.join(__dirname, '../src/viewer');
const OUTPUT_DIRECTORY = path.join(VIEWER_DIRECTORY, 'generated');

const { outputFiles } = buildSync({
    entryPoints: [path.join(VIEWER_DIRECTORY, 'page/index.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16', 'chrome90'],
    write: false,
});

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'">
<title>Statura</title>
<style>canvas { position: fixed; inset: 0; width: 100%; height: 100%; }</style>
</head>
<body><script>${outputFiles.map((file) => file.text).join('')}</script></body>
</html>`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'page-html.ts'),
    `export const PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
