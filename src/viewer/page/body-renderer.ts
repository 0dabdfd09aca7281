import { Box3, MathUtils, OrthographicCamera, Vector3, WebGLRenderer } from 'three';

import type { Site } from '@/api/types';

import type { Camera, ViewportPoint } from '../camera';
import { fitBody, type Framing, type Size } from '../framing';
import type { SitePositions } from '../messages';
import type { Body } from './body';

/** A slight downward view opens the floor and the contours into ellipses. */
const PITCH_RADIANS = MathUtils.degToRad(8);
const CAMERA_DISTANCE_M = 2;
/** Contours move toward the camera, so that the decimated model cannot cover them. */
const CONTOUR_DEPTH_OFFSET_M = 0.015;

/** Draws bodies in equal viewports, left to right, at one scale and on one floor line. */
export class BodyRenderer {
    private readonly renderer = new WebGLRenderer({ alpha: true, antialias: true });
    private readonly projection = new OrthographicCamera(0, 1, 1, 0, 0, 2 * CAMERA_DISTANCE_M);
    readonly canvas = this.renderer.domElement;

    constructor() {
        this.renderer.autoClear = false;
        this.renderer.setClearAlpha(0);
    }

    resizeCanvas(): void {
        this.renderer.setDrawingBufferSize(innerWidth, innerHeight, devicePixelRatio);
    }

    drawBodies(bodies: Body[], camera: Camera, selectedSite: Site | null): void {
        const { width, height } = getViewportSize(bodies);
        this.updateProjection(bodies, camera);
        this.renderer.clear();
        bodies.forEach(({ scene, contourLines }, index) => {
            contourLines.position.copy(this.projection.position).setLength(CONTOUR_DEPTH_OFFSET_M);
            contourLines.highlightSite(selectedSite);
            this.renderer.setViewport(index * width, 0, width, height);
            this.renderer.render(scene, this.projection);
        });
    }

    /** Returns the site whose contour was drawn nearest to point in the first viewport. */
    pickSite(bodies: Body[], point: ViewportPoint): Site | null {
        const { width, height } = getViewportSize(bodies);
        const pixel = new Vector3(point.x * width, point.y * height);
        const projectPoint = (worldPoint: Vector3): Vector3 => {
            const { x, y } = worldPoint.clone().project(this.projection);
            return new Vector3(((1 + x) * width) / 2, ((1 - y) * height) / 2);
        };
        return bodies[0]?.contourLines.pickSite(pixel, projectPoint) ?? null;
    }

    private updateProjection(bodies: Body[], { yawRadians, zoom, origin }: Camera): void {
        const { width, height } = getViewportSize(bodies);
        const { pixelsPerMeter, floorY } = getFraming(bodies);
        const { projection } = this;
        projection.right = width / 2 / pixelsPerMeter;
        projection.left = -projection.right;
        projection.top = floorY / pixelsPerMeter;
        projection.bottom = (floorY - height) / pixelsPerMeter;
        projection.setViewOffset(1, 1, origin.x, origin.y, 1 / zoom, 1 / zoom);
        const polarRadians = Math.PI / 2 - PITCH_RADIANS;
        projection.position.setFromSphericalCoords(CAMERA_DISTANCE_M, polarRadians, -yawRadians);
        projection.lookAt(0, 0, 0);
    }
}

export function getSitePositions(bodies: Body[]): SitePositions {
    const { pixelsPerMeter, floorY } = getFraming(bodies);
    const sitePositions: SitePositions = {};
    for (const [site, polyline] of bodies[0]?.contourLines.polylines ?? []) {
        const center = new Box3().setFromPoints(polyline).getCenter(new Vector3());
        const heightPx = center.y * Math.cos(PITCH_RADIANS) * pixelsPerMeter;
        sitePositions[site] = (floorY - heightPx) / innerHeight;
    }
    return sitePositions;
}

function getViewportSize(bodies: Body[]): Size {
    return { width: innerWidth / bodies.length, height: innerHeight };
}

function getFraming(bodies: Body[]): Framing {
    const largestSizeM = {
        width: Math.max(...bodies.map((body) => body.sizeM.width)),
        height: Math.max(...bodies.map((body) => body.sizeM.height)),
    };
    return fitBody(largestSizeM, getViewportSize(bodies));
}
