import { computeVertexChanges } from './change-map';

const TRIANGLE_INDICES = [0, 1, 2];

function buildSurface(radiiMm, overrides = {}) {
    return { radiiMm, cosines: [1, 1, 1], vertexRayIndices: [0, 1, 2], ...overrides };
}

function getFirstChange(surface, referenceSurface) {
    return computeVertexChanges(surface, referenceSurface, TRIANGLE_INDICES)[0];
}

test('a smaller radius is a negative delta', () => {
    const change = getFirstChange(buildSurface([90, 90, 90]), buildSurface([100, 100, 100]));

    expect(change).toEqual({ deltaMm: -10, coverage: 1 });
});

test('an oblique ray counts only the movement along the normal', () => {
    const surface = buildSurface([110, 110, 110], { cosines: [0.5, 0.5, 0.5] });

    expect(getFirstChange(surface, buildSurface([100, 100, 100])).deltaMm).toBe(5);
});

test('an area that is merged in the reference scan is not compared', () => {
    const change = getFirstChange(buildSurface([90, 90, 90]), buildSurface([null, null, null]));

    expect(change).toEqual({ deltaMm: 0, coverage: 0 });
});

test('a neighbor without a ray does not weaken a delta', () => {
    const surface = buildSurface([110, 110, 110], { vertexRayIndices: [0, 1, null] });

    expect(getFirstChange(surface, buildSurface([100, 100, 100])).deltaMm).toBeCloseTo(10);
});
