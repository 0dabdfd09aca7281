import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { computeVertexChanges } from '@/viewer/page/change-map';

import { PYTHON, SERVER_DIRECTORY } from '../../../scripts/server-stack';

const MAXIMUM_OUTPUT_BYTES = 20_000_000;

function runSurfaceScript(name: string, parameters: string[]) {
    return execFileSync(PYTHON, ['-m', `tests.processing.surface.${name}`, ...parameters], {
        cwd: SERVER_DIRECTORY,
        encoding: 'utf8',
        maxBuffer: MAXIMUM_OUTPUT_BYTES,
    });
}

export function writeGeneratedBodies(outputDirectory: string) {
    runSurfaceScript('write_bodies', [outputDirectory]);
}

/** Runs the server's pipeline on two mesh files and the app's comparison on its output. */
export function compareMeshFiles(pathA: string, pathB: string, heightCm: number) {
    const [scanA, scanB] = [pathA, pathB].map((meshPath) =>
        JSON.parse(runSurfaceScript('print_surface', [path.resolve(meshPath), String(heightCm)])),
    );
    const vertices = computeVertexChanges(scanB.surface, scanA.surface, scanB.triangleIndices).map(
        (change, index) => {
            const [x, y, z] = scanB.positions[index];
            return { ...change, x, y, z, area: scanB.areas[index] };
        },
    );
    const getArea = (subset: typeof vertices) => subset.reduce((sum, { area }) => sum + area, 0);
    const comparedVertices = vertices.filter(({ coverage }) => coverage > 0);
    const verticesWithin5Mm = comparedVertices.filter(({ deltaMm }) => Math.abs(deltaMm) <= 5);
    return {
        comparedVertices,
        comparedAreaFraction: getArea(comparedVertices) / getArea(vertices),
        areaFractionWithin5Mm: getArea(verticesWithin5Mm) / getArea(comparedVertices),
        largestDeltaMm: Math.max(...comparedVertices.map(({ deltaMm }) => Math.abs(deltaMm))),
    };
}
