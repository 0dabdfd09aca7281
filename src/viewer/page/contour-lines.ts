import { Color, Group, Line3, Vector3 } from 'three';
import { Line2 } from 'three/addons/lines/Line2.js';
import { LineGeometry } from 'three/addons/lines/LineGeometry.js';
import { LineMaterial } from 'three/addons/lines/LineMaterial.js';

import type { Site } from '@/api/types';
import type { Contour } from '@/queries/contours';

const WIDTHS_PX = { default: 1.75, selected: 4, unselected: 1 };
const PICK_RADIUS_PX = 22;

/** The contours of one body, as lines of constant width on screen. */
export class ContourLines extends Group {
    readonly polylines = new Map<Site, Vector3[]>();
    private readonly materials = new Map<Site, LineMaterial>();

    constructor(contours: Contour[], color: string) {
        super();
        for (const { site, points } of contours) {
            const polyline = [...points, ...points.slice(0, 1)].map((xyz) => new Vector3(...xyz));
            const material = new LineMaterial({ color: new Color(color) });
            this.add(new Line2(new LineGeometry().setFromPoints(polyline), material));
            this.polylines.set(site, polyline);
            this.materials.set(site, material);
        }
    }

    highlightSite(selectedSite: Site | null): void {
        const otherWidthPx = selectedSite ? WIDTHS_PX.unselected : WIDTHS_PX.default;
        for (const [site, material] of this.materials) {
            material.linewidth = site === selectedSite ? WIDTHS_PX.selected : otherWidthPx;
        }
    }

    /** Returns the site nearest to pixel, within PICK_RADIUS_PX. projectPoint maps to pixels. */
    pickSite(pixel: Vector3, projectPoint: (point: Vector3) => Vector3): Site | null {
        let nearest: { site: Site | null; distancePx: number } = {
            site: null,
            distancePx: PICK_RADIUS_PX,
        };
        for (const [site, polyline] of this.polylines) {
            const distancePx = getPolylineDistance(pixel, polyline.map(projectPoint));
            if (distancePx < nearest.distancePx) {
                nearest = { site, distancePx };
            }
        }
        return nearest.site;
    }
}

function getPolylineDistance(point: Vector3, polyline: Vector3[]): number {
    const edges = polyline.slice(1).map((end, index) => new Line3(polyline[index], end));
    const edgePoints = edges.map((edge) => edge.closestPointToPoint(point, true, new Vector3()));
    return Math.min(...edgePoints.map((edgePoint) => edgePoint.distanceTo(point)));
}
