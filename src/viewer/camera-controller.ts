import { createStore } from 'zustand';

import {
    type Camera,
    INITIAL_CAMERA,
    interpolateReset,
    rotateCamera,
    type ViewportPoint,
    zoomCamera,
} from './camera';

const RESET_DURATION_MS = 300;
const INERTIA_DURATION_MS = 450;
const EASING_EXPONENT = 3;

/** Holds a viewer's camera outside React, so that a drag renders no component. */
export class CameraController {
    readonly store = createStore<Camera>(() => INITIAL_CAMERA);
    private frameRequestId: number | null = null;

    constructor(private readonly isMotionReduced: boolean) {}

    applyRotation(deltaRadians: number): void {
        this.stopAnimation();
        this.store.setState((camera) => rotateCamera(camera, deltaRadians));
    }

    applyZoom(scale: number, startFocus: ViewportPoint, endFocus: ViewportPoint): void {
        this.stopAnimation();
        this.store.setState((camera) => zoomCamera(camera, scale, startFocus, endFocus));
    }

    /** Continues a rotation that starts at radiansPerSecond and slows to a stop. */
    startInertia(radiansPerSecond: number): void {
        if (this.isMotionReduced) {
            return;
        }
        const totalRadians = (radiansPerSecond * INERTIA_DURATION_MS) / 1000 / EASING_EXPONENT;
        this.startAnimation(INERTIA_DURATION_MS, (camera, progress) =>
            rotateCamera(camera, totalRadians * progress),
        );
    }

    resetCamera(): void {
        if (this.isMotionReduced) {
            this.store.setState(INITIAL_CAMERA);
        } else {
            this.startAnimation(RESET_DURATION_MS, interpolateReset);
        }
    }

    stopAnimation(): void {
        if (this.frameRequestId !== null) {
            cancelAnimationFrame(this.frameRequestId);
            this.frameRequestId = null;
        }
    }

    private startAnimation(
        durationMs: number,
        getCamera: (startCamera: Camera, progress: number) => Camera,
    ): void {
        this.stopAnimation();
        const startCamera = this.store.getState();
        const startTimeMs = performance.now();
        const updateCamera = (): void => {
            const timeFraction = Math.min((performance.now() - startTimeMs) / durationMs, 1);
            this.store.setState(getCamera(startCamera, 1 - (1 - timeFraction) ** EASING_EXPONENT));
            this.frameRequestId = timeFraction < 1 ? requestAnimationFrame(updateCamera) : null;
        };
        this.frameRequestId = requestAnimationFrame(updateCamera);
    }
}
