export interface Size {
    width: number;
    height: number;
}

export interface Framing {
    pixelsPerMetre: number;
    /** Distance in pixels from the top of the viewport to the floor under the body's axis. */
    floorY: number;
}

const TOP_MARGIN_M = 0.04;
const FLOOR_MARGIN_M = 0.09;
const SIDE_MARGIN_M = 0.02;

/** Returns the largest scale at which a body of bodySizeM fits viewport, centered. */
export function fitBody(bodySizeM: Size, viewport: Size): Framing {
    const frameHeightM = TOP_MARGIN_M + bodySizeM.height + FLOOR_MARGIN_M;
    const pixelsPerMetre = Math.min(
        viewport.height / frameHeightM,
        viewport.width / (bodySizeM.width + 2 * SIDE_MARGIN_M),
    );
    const floorY = viewport.height / 2 + (frameHeightM / 2 - FLOOR_MARGIN_M) * pixelsPerMetre;
    return { pixelsPerMetre, floorY };
}
