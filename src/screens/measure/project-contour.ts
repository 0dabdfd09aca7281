import { pairs, sum } from 'd3-array';

import type { Contour } from '@/queries/contours';

type Vector = Contour['points'][number];
export type PlanePoint = [x: number, y: number];

const FORWARD: Vector = [0, 0, 1];

function getCrossProduct([x1, y1, z1]: Vector, [x2, y2, z2]: Vector): Vector {
    return [y1 * z2 - z1 * y2, z1 * x2 - x1 * z2, x1 * y2 - y1 * x2];
}

/** Returns the upward normal of a planar polygon, by Newell's method. */
function getUpwardNormal(points: Vector[]): Vector {
    const products = pairs([...points, ...points.slice(0, 1)], getCrossProduct);
    const sumAxis = (axisIndex: number): number => sum(products, (product) => product[axisIndex]);
    const sign = Math.sign(sumAxis(1));
    return [sign * sumAxis(0), sign * sumAxis(1), sign * sumAxis(2)];
}

/** Returns a function for a point's distance along axis from the middle of the extent of points. */
function createProjection(points: Vector[], axis: Vector): (point: Vector) => number {
    const getDistance = ([x, y, z]: Vector): number =>
        (x * axis[0] + y * axis[1] + z * axis[2]) / Math.hypot(...axis);
    const distances = points.map(getDistance);
    const center = (Math.min(...distances) + Math.max(...distances)) / 2;
    return (point) => getDistance(point) - center;
}

/**
 * Returns a contour in its own plane, so that a tilted limb keeps its true size. The result is in
 * meters, centered and seen from above: +x is the person's left and +y is the front.
 */
export function projectContour(points: Vector[]): PlanePoint[] {
    const normal = getUpwardNormal(points);
    const leftAxis = getCrossProduct(normal, FORWARD);
    const getX = createProjection(points, leftAxis);
    const getY = createProjection(points, getCrossProduct(leftAxis, normal));
    return points.map((point) => [getX(point), getY(point)]);
}
