/** The JSON messages between the app and the viewer page. The app owns all state. */
import type { Site } from '@/api/types';
import type { Contour } from '@/queries/contours';

import type { Camera, ViewportPoint } from './camera';

/** Colors a body by the difference between its surface.json and that of another scan. */
interface ChangeMapContent {
    surfaceBase64: string;
    referenceSurfaceBase64: string;
    /** The change that gets the most saturated color. */
    rangeMm: number;
}

/** The content of one viewport. */
export interface BodyContent {
    modelBase64: string;
    contours?: Contour[];
    changeMap?: ChangeMapContent;
}

/** CSS hexadecimal colors. */
export interface ViewerColors {
    floor: string;
    contour: string;
    decrease: string;
    unchanged: string;
    increase: string;
    notCompared: string;
}

/** The vertical position of each contour, as a fraction of the unzoomed viewport's height. */
export type SitePositions = Partial<Record<Site, number>>;

export type AppMessage =
    | { type: 'setBodies'; sceneKey: string; bodies: BodyContent[]; colors: ViewerColors }
    | { type: 'setCamera'; camera: Camera }
    | { type: 'selectSite'; site: Site | null }
    | { type: 'pickSite'; point: ViewportPoint };

export type PageMessage =
    | { type: 'ready' }
    /** Sent after the first frame of a scene, and after each resize. */
    | { type: 'sceneDrawn'; sceneKey: string; sitePositions: SitePositions }
    | { type: 'sitePicked'; site: Site | null }
    | { type: 'contextLost' }
    | { type: 'failed'; message: string };
