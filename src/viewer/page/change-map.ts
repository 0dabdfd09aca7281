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
    triangleIndices: Iterable<number>,
): VertexChange[] {
    const deltasMm = surface.vertexRayIndices.map((rayIndex) =>
        rayIndex === null ? null : getRayDeltaMm(surface, referenceSurface, rayIndex),
    );
    const neighborhoods = getNeighborhoods(deltasMm.length, [...triangleIndices]);
    const weightedDeltasMm = smoothValues(
        deltasMm.map((deltaMm) => deltaMm ?? 0),
        neighborhoods,
    );
    const comparedFractions = smoothValues(
        deltasMm.map((deltaMm) => (deltaMm === null ? 0 : 1)),
        neighborhoods,
    );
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

/** Returns, for each vertex, the corners of every triangle that contains it. */
function getNeighborhoods(vertexCount: number, triangleIndices: number[]): number[][] {
    const neighborhoods = Array.from({ length: vertexCount }, (_, vertexIndex) => [vertexIndex]);
    for (let offset = 0; offset < triangleIndices.length; offset += 3) {
        const corners = triangleIndices.slice(offset, offset + 3);
        for (const vertexIndex of corners) {
            neighborhoods[vertexIndex]?.push(...corners);
        }
    }
    return neighborhoods;
}

function smoothValues(initialValues: number[], neighborhoods: number[][]): number[] {
    let values = initialValues;
    const getMean = (indices: number[]): number =>
        indices.reduce((sum, index) => sum + (values[index] ?? 0), 0) / indices.length;
    for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
        values = neighborhoods.map(getMean);
    }
    return values;
}
