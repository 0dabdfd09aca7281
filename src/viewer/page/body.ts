import {
    Box3,
    BufferAttribute,
    type BufferGeometry,
    Color,
    Mesh,
    PlaneGeometry,
    Scene,
} from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

import type { Size } from '../framing';
import type { BodyContent, ViewerColors } from '../messages';
import { computeVertexChanges, type VertexChange } from './change-map';
import { ContourLines } from './contour-lines';
import { createClayMaterial, createFloorMaterial } from './materials';

export interface Body {
    scene: Scene;
    contourLines: ContourLines;
    /** The front view's size, with the body's axis at the center of the width. */
    sizeM: Size;
}

const FLOOR_SIZE_M = 0.84;

export async function createBody(content: BodyContent, colors: ViewerColors): Promise<Body> {
    const geometry = await parseModel(content.modelBase64);
    geometry.setAttribute('albedo', createAlbedos(geometry, content, colors));
    const model = new Mesh(geometry, createClayMaterial());
    const floor = new Mesh(
        new PlaneGeometry(FLOOR_SIZE_M, FLOOR_SIZE_M).rotateX(-Math.PI / 2),
        createFloorMaterial(colors.floor),
    );
    const contourLines = new ContourLines(content.contours ?? [], colors.contour);

    const { min, max } = new Box3().setFromObject(model);
    return {
        scene: new Scene().add(model, floor, contourLines),
        contourLines,
        sizeM: { width: 2 * Math.max(-min.x, max.x), height: max.y },
    };
}

/** Frees the GPU buffers and programs of body. */
export function disposeBody(body: Body): void {
    body.scene.traverse((object) => {
        if (object instanceof Mesh) {
            object.geometry.dispose();
            object.material.dispose();
        }
    });
}

async function parseModel(modelBase64: string): Promise<BufferGeometry> {
    const binaryText = atob(modelBase64);
    const bytes = new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
    const { scene } = await new GLTFLoader().parseAsync(bytes.buffer, '');
    const [mesh] = scene.children;
    if (!(mesh instanceof Mesh)) {
        throw new Error('the first node of model.glb is not a mesh');
    }
    return mesh.geometry;
}

function createAlbedos(
    geometry: BufferGeometry,
    { changeMap }: BodyContent,
    colors: ViewerColors,
): BufferAttribute {
    const albedos = new Float32Array(3 * geometry.getAttribute('position').count).fill(1);
    if (changeMap) {
        const changes = computeVertexChanges(
            JSON.parse(atob(changeMap.surfaceBase64)),
            JSON.parse(atob(changeMap.referenceSurfaceBase64)),
            geometry.index?.array ?? [],
        );
        const getColor = createColorScale(colors, changeMap.rangeMm);
        changes.forEach((change, vertexIndex) =>
            getColor(change).toArray(albedos, 3 * vertexIndex),
        );
    }
    return new BufferAttribute(albedos, 3);
}

/** The scale interpolates in sRGB, as the legend's gradient does, and returns linear RGB. */
function createColorScale(colors: ViewerColors, rangeMm: number): (change: VertexChange) => Color {
    const parseColor = (color: string): Color => new Color(color).convertLinearToSRGB();
    const decrease = parseColor(colors.decrease);
    const unchanged = parseColor(colors.unchanged);
    const increase = parseColor(colors.increase);
    const notCompared = parseColor(colors.notCompared);
    return ({ deltaMm, coverage }) =>
        unchanged
            .clone()
            .lerp(deltaMm < 0 ? decrease : increase, Math.min(Math.abs(deltaMm) / rangeMm, 1))
            .lerp(notCompared, 1 - coverage)
            .convertSRGBToLinear();
}
