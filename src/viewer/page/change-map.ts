/** Compares the surface.json files of two scans. docs/change-map.md describes the method. */

interface Surface {
    /** Distance from a segment's axis to the skin along each ray; null where it is not known. */
    radiiMm: (number | null)[];
    /** Cosine of the angle between each ray and the skin's normal. */
    cosines: number[];
    /** The ray nearest to each vertex of model.glb; null where no ray is near. */
    vertexRayIndices: (number | null)[];
}

export interface VertexChange {
    /** Outward movement of the skin along its normal. */
    deltaMm: number;
    /** 1 where the scans were compared and 0 where they were not, with a gradient between. */
    coverage: number;
}

const SMOOTHING_PASS_COUNT = 8;
/** Coverage rises from 0 to 1 over this range of a neighborhood's compared fraction. */
const COVERAGE_RAMP = { start: 0.2, end: 0.7 };

/** Returns the change since referenceSurface at each vertex of the model that surface describes. */
export function computeVertexChanges(
    surface: Surface,
    referenceSurface: Surface,
    triangleIndices: ArrayLike<number>,
): VertexChange[] {
    const deltasMm = surface.vertexRayIndices.map((rayIndex) =>
        rayIndex === null ? null : getRayDeltaMm(surface, referenceSurface, rayIndex),
    );
    const smoothValues = createSmoother(deltasMm.length, triangleIndices);
    const weightedDeltasMm = smoothValues(deltasMm.map((deltaMm) => deltaMm ?? 0));
    const comparedFractions = smoothValues(deltasMm.map((deltaMm) => (deltaMm === null ? 0 : 1)));
    // The division keeps vertices that were not compared from pulling a delta toward 0.
    return comparedFractions.map((fraction, vertexIndex) => ({
        deltaMm: fraction > 0 ? (weightedDeltasMm[vertexIndex] ?? 0) / fraction : 0,
        coverage: getCoverage(fraction),
    }));
}

function getCoverage(comparedFraction: number): number {
    const { start, end } = COVERAGE_RAMP;
    return Math.min(Math.max((comparedFraction - start) / (end - start), 0), 1);
}

function getRayDeltaMm(surface: Surface, reference: Surface, rayIndex: number): number | null {
    const radiusMm = surface.radiiMm[rayIndex] ?? null;
    const referenceRadiusMm = reference.radiiMm[rayIndex] ?? null;
    if (radiusMm === null || referenceRadiusMm === null) {
        return null;
    }
    const cosine = Math.min(surface.cosines[rayIndex] ?? 0, reference.cosines[rayIndex] ?? 0);
    return (radiusMm - referenceRadiusMm) * cosine;
}

/** Adds to each vertex's value those of the corners of every triangle that contains it. */
function sumNeighborhoods(values: Float64Array, triangleIndices: ArrayLike<number>): Float64Array {
    const sums = values.slice();
    for (let offset = 0; offset < triangleIndices.length; offset += 3) {
        const first = triangleIndices[offset] ?? 0;
        const second = triangleIndices[offset + 1] ?? 0;
        const third = triangleIndices[offset + 2] ?? 0;
        const cornerSum = (values[first] ?? 0) + (values[second] ?? 0) + (values[third] ?? 0);
        sums[first] = (sums[first] ?? 0) + cornerSum;
        sums[second] = (sums[second] ?? 0) + cornerSum;
        sums[third] = (sums[third] ?? 0) + cornerSum;
    }
    return sums;
}

/** Returns a function whose every pass replaces a vertex's value with its neighborhood's mean. */
function createSmoother(
    vertexCount: number,
    triangleIndices: ArrayLike<number>,
): (values: number[]) => number[] {
    const ones = new Float64Array(vertexCount).fill(1);
    const neighborhoodSizes = sumNeighborhoods(ones, triangleIndices);
    return (initialValues) => {
        let values = new Float64Array(initialValues);
        for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
            values = sumNeighborhoods(values, triangleIndices).map(
                (sum, vertexIndex) => sum / (neighborhoodSizes[vertexIndex] ?? 1),
            );
        }
        return [...values];
    };
}
