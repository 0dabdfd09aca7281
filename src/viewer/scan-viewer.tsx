import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadyScan, Site } from '@/api/types';
import { useFormatter } from '@/hooks/use-formatter';
import { useContours } from '@/queries/contours';
import { usePrefetchScanFiles, useScanFileBase64 } from '@/queries/scan-files';

import { ModelViewer } from './model-viewer';
import { SiteLabels } from './site-labels';
import { Stage } from './stage';
import { getSceneKey } from './use-viewer-page';

interface ScanViewerProps {
    scan: ReadyScan;
    selectedSite: Site | null;
    onSelectSite(site: Site | null): void;
}

/** The model of one scan, with its contours and their labels. */
export function ScanViewer({ scan, selectedSite, onSelectSite }: ScanViewerProps): ReactNode {
    const { t } = useTranslation('viewer');
    const formatter = useFormatter();
    const modelQuery = useScanFileBase64(scan, 'model.glb');
    const contoursQuery = useContours(scan);
    // The four views and the change map of an opened scan must work offline too.
    usePrefetchScanFiles([scan]);

    const { data: modelBase64 } = modelQuery;
    const { data: contours } = contoursQuery;
    const bodies = useMemo(
        () => (modelBase64 !== undefined && contours ? [{ modelBase64, contours }] : undefined),
        [modelBase64, contours],
    );

    return (
        <Stage size="large">
            <ModelViewer
                label={t('model.single', { date: formatter.formatDate(scan.localDate, 'long') })}
                scans={[scan]}
                scene={{ key: getSceneKey('single', [scan]), bodies }}
                fileQueries={[modelQuery, contoursQuery]}
                selectedSite={selectedSite}
                onSelectSite={onSelectSite}
                renderOverlay={(sitePositions, controller) => (
                    <SiteLabels
                        scan={scan}
                        selectedSite={selectedSite}
                        onSelectSite={onSelectSite}
                        sitePositions={sitePositions}
                        controller={controller}
                    />
                )}
            />
        </Stage>
    );
}
