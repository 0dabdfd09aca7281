import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { compareMeshFiles, writeGeneratedBodies } from './support/change-map';

const HEIGHT_CM = 175;
/** A tenth of the color scale, where a tint becomes noticeable. */
const VISIBLE_DELTA_MM = 2;

let bodyDirectory: string;

test.beforeAll(() => {
    bodyDirectory = mkdtempSync(path.join(tmpdir(), 'statura-bodies-'));
    writeGeneratedBodies(bodyDirectory);
});

test.afterAll(() => rmSync(bodyDirectory, { recursive: true }));

function compareBodies(nameA: string, nameB: string) {
    const [pathA, pathB] = [nameA, nameB].map((name) => path.join(bodyDirectory, `${name}.ply`));
    const map = compareMeshFiles(pathA, pathB, HEIGHT_CM);
    const coloredVertices = map.comparedVertices.filter(
        ({ deltaMm }) => Math.abs(deltaMm) > VISIBLE_DELTA_MM,
    );
    return { ...map, coloredVertices };
}

for (const sex of ['female', 'male']) {
    test(`arms 10° apart and another stance do not show as change on a ${sex} body`, () => {
        const map = compareBodies(`${sex}-narrow`, `${sex}-wide`);

        expect(map.comparedAreaFraction).toBeGreaterThan(0.75);
        expect(map.areaFractionWithin5Mm).toBeGreaterThan(0.95);
    });
}

test('an abdomen that grew by 25 mm is colored there and nowhere else', () => {
    const map = compareBodies('female-wide', 'larger-abdomen');

    const otherVertices = map.coloredVertices.filter(
        ({ x, y, z, deltaMm }) => !(deltaMm > 0 && z > 0 && Math.hypot(x, y - 1.06) < 0.19),
    );
    expect(map.largestDeltaMm).toBeGreaterThan(18);
    expect(otherVertices).toEqual([]);
});

test('a left arm that grew by 8 mm is colored there and nowhere else', () => {
    const map = compareBodies('female-wide', 'larger-left-arm');

    const otherVertices = map.coloredVertices.filter(
        ({ x, y, deltaMm }) => !(deltaMm > 0 && x > 0.17 && y > 0.9),
    );
    expect(map.largestDeltaMm).toBeGreaterThan(7);
    expect(otherVertices).toEqual([]);
});
