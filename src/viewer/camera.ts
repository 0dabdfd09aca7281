/** A position as fractions of a viewport's size, from its top left corner. */
export interface ViewportPoint {
    x: number;
    y: number;
}

/** The bodies' rotation, and the part of the unzoomed view that fills each viewport. */
export interface Camera {
    yawRadians: number;
    zoom: number;
    /** The point of the unzoomed view that is at the viewport's top left corner. */
    origin: ViewportPoint;
}

export const INITIAL_CAMERA: Camera = { yawRadians: 0, zoom: 1, origin: { x: 0, y: 0 } };

const MAXIMUM_ZOOM = 6;

function clampValue(value: number, minimum: number, maximum: number): number {
    return Math.min(Math.max(value, minimum), maximum);
}

/** A positive deltaRadians moves the near side of the body to the right. */
export function rotateCamera(camera: Camera, deltaRadians: number): Camera {
    return { ...camera, yawRadians: camera.yawRadians + deltaRadians };
}

/**
 * Multiplies the zoom by scale and moves the content at startFocus to endFocus, without leaving
 * the unzoomed view.
 */
export function zoomCamera(
    camera: Camera,
    scale: number,
    startFocus: ViewportPoint,
    endFocus: ViewportPoint,
): Camera {
    const zoom = clampValue(camera.zoom * scale, 1, MAXIMUM_ZOOM);
    const getOrigin = (axis: 'x' | 'y'): number => {
        const focusedPosition = camera.origin[axis] + startFocus[axis] / camera.zoom;
        return clampValue(focusedPosition - endFocus[axis] / zoom, 0, 1 - 1 / zoom);
    };
    return { ...camera, zoom, origin: { x: getOrigin('x'), y: getOrigin('y') } };
}

/** Returns the camera at progress (0 to 1) on the shortest way from camera to INITIAL_CAMERA. */
export function interpolateReset(camera: Camera, progress: number): Camera {
    const remainder = 1 - progress;
    const yawRadians = Math.atan2(Math.sin(camera.yawRadians), Math.cos(camera.yawRadians));
    return {
        yawRadians: yawRadians * remainder,
        // The visible fraction, not the zoom, is linear in the origin.
        zoom: 1 / (remainder / camera.zoom + progress),
        origin: { x: camera.origin.x * remainder, y: camera.origin.y * remainder },
    };
}
