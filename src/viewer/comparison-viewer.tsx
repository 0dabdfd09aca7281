import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadyScan, Units } from '@/api/types';
import { convertToStoredValue } from '@/helpers/units';
import { useFormatter } from '@/hooks/use-formatter';
import { useUnits } from '@/queries/profile';
import { useScanFileBase64 } from '@/queries/scan-files';

import { ChangeLegend } from './change-legend';
import type { BodyContent } from './messages';
import { ModelViewer } from './model-viewer';
import { getSceneKey } from './use-viewer-page';

/** The change at each end of the color scale, in centimeters or inches. */
const CHANGE_RANGES: Record<Units, number> = { metric: 2, imperial: 0.8 };
const MILLIMETERS_PER_CENTIMETER = 10;

interface ComparisonViewerProps {
    scanA: ReadyScan;
    scanB: ReadyScan;
    mode: 'sideBySide' | 'changeMap';
}

/** Two bodies that share one camera, or body B colored by its change since A. */
export function ComparisonViewer({ scanA, scanB, mode }: ComparisonViewerProps): ReactNode {
    const { t } = useTranslation('viewer');
    const formatter = useFormatter();
    const units = useUnits();
    // Both modes load all four files, so that a pair that was compared once works offline in both.
    const modelA = useScanFileBase64(scanA, 'model.glb');
    const modelB = useScanFileBase64(scanB, 'model.glb');
    const surfaceA = useScanFileBase64(scanA, 'surface.json');
    const surfaceB = useScanFileBase64(scanB, 'surface.json');

    const sideBySideBodies = useMemo((): BodyContent[] | undefined => {
        if (modelA.data === undefined || modelB.data === undefined) {
            return undefined;
        }
        return [{ modelBase64: modelA.data }, { modelBase64: modelB.data }];
    }, [modelA.data, modelB.data]);

    const changeMapBodies = useMemo((): BodyContent[] | undefined => {
        if (
            modelB.data === undefined ||
            surfaceA.data === undefined ||
            surfaceB.data === undefined
        ) {
            return undefined;
        }
        const rangeCm = convertToStoredValue(CHANGE_RANGES[units], 'length', units);
        const changeMap = {
            surfaceBase64: surfaceB.data,
            referenceSurfaceBase64: surfaceA.data,
            rangeMm: rangeCm * MILLIMETERS_PER_CENTIMETER,
        };
        return [{ modelBase64: modelB.data, changeMap }];
    }, [modelB.data, surfaceA.data, surfaceB.data, units]);

    const key = getSceneKey(mode, [scanA, scanB]);
    const label = t(`model.${mode}`, {
        dateA: formatter.formatDate(scanA.localDate, 'long'),
        dateB: formatter.formatDate(scanB.localDate, 'long'),
    });
    // Both branches render ModelViewer, so a change of mode keeps the WebView and the camera.
    return mode === 'sideBySide' ? (
        <ModelViewer
            label={label}
            scans={[scanA, scanB]}
            scene={{ key, bodies: sideBySideBodies }}
            fileQueries={[modelA, modelB]}
        />
    ) : (
        <ModelViewer
            label={label}
            scans={[scanB]}
            scene={{ key, bodies: changeMapBodies }}
            fileQueries={[modelB, surfaceA, surfaceB]}
            renderOverlay={() => <ChangeLegend range={CHANGE_RANGES[units]} />}
        />
    );
}
