export interface Size {
    width: number;
    height: number;
}

export interface Rectangle extends Size {
    x: number;
    y: number;
}

export interface Framing {
    pixelsPerMeter: number;
    /** Distance in pixels from the top of the viewport to the floor under the body's axis. */
    floorY: number;
}

const TOP_MARGIN_M = 0.07;
const FLOOR_MARGIN_M = 0.09;
const SIDE_MARGIN_M = 0.03;
/** Width over height of a body in the scan pose. */
const TYPICAL_ASPECT_RATIO = 0.6;
/** Fractions of the body's height. */
const TORSO_LEVELS = { bottom: 0.36, top: 0.86 };
/** The server renders every view of every body in this frame. */
const VIEW_SIZE_M = { width: 1.44, height: 2.16 };
const VIEW_FLOOR_FROM_TOP_M = 2.12;

/** Returns the largest scale at which a body of bodySizeM fits viewport, centered. */
export function fitBody(bodySizeM: Size, viewport: Size): Framing {
    const frameHeightM = TOP_MARGIN_M + bodySizeM.height + FLOOR_MARGIN_M;
    const pixelsPerMeter = Math.min(
        viewport.height / frameHeightM,
        viewport.width / (bodySizeM.width + 2 * SIDE_MARGIN_M),
    );
    const floorY = viewport.height / 2 + (frameHeightM / 2 - FLOOR_MARGIN_M) * pixelsPerMeter;
    return { pixelsPerMeter, floorY };
}

/** Frames a body that is known only by its height, as fitBody would frame its model. */
export function fitTypicalBody(heightM: number, viewport: Size): Framing {
    return fitBody({ width: TYPICAL_ASPECT_RATIO * heightM, height: heightM }, viewport);
}

/** Fills the viewport's height with the body from the thighs to the neck. */
export function fitTorso(heightM: number, viewport: Size): Framing {
    const pixelsPerMeter = viewport.height / ((TORSO_LEVELS.top - TORSO_LEVELS.bottom) * heightM);
    return { pixelsPerMeter, floorY: TORSO_LEVELS.top * heightM * pixelsPerMeter };
}

/** Returns the rectangle of viewport in which a stored view shows its body with framing. */
export function getViewRectangle({ pixelsPerMeter, floorY }: Framing, viewport: Size): Rectangle {
    const width = VIEW_SIZE_M.width * pixelsPerMeter;
    return {
        x: (viewport.width - width) / 2,
        y: floorY - VIEW_FLOOR_FROM_TOP_M * pixelsPerMeter,
        width,
        height: VIEW_SIZE_M.height * pixelsPerMeter,
    };
}
