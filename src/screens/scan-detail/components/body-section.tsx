import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadyScan, Site } from '@/api/types';
import { Chip } from '@/components/buttons/chip';
import { ChipScroller } from '@/components/buttons/chip-scroller';
import { SegmentedControl } from '@/components/buttons/segmented-control';
import { SITES } from '@/helpers/metrics';
import { useFormatter } from '@/hooks/use-formatter';
import { FourViewGrid } from '@/viewer/four-view-grid';
import { ScanViewer } from '@/viewer/scan-viewer';

const VIEW_MODES = ['model', 'fourViews'] as const;
type ViewMode = (typeof VIEW_MODES)[number];

const styles = StyleSheet.create((theme) => ({
    toggle: { alignSelf: 'center', minWidth: theme.space(56) },
}));

/** The body as a model or as four views, with a chip for each circumference. */
export function BodySection({ scan }: { scan: ReadyScan }): ReactNode {
    const { t } = useTranslation(['detail', 'metrics']);
    const { formatValueWithUnit, getValue } = useFormatter();
    const [viewMode, setViewMode] = useState<ViewMode>('model');
    const [selectedSite, setSelectedSite] = useState<Site | null>(null);
    const highlightedSite = viewMode === 'model' ? selectedSite : null;

    function toggleSite(site: Site): void {
        setSelectedSite(site === highlightedSite ? null : site);
        setViewMode('model');
    }

    return (
        <>
            {viewMode === 'model' ? (
                <ScanViewer
                    scan={scan}
                    selectedSite={selectedSite}
                    onSelectSite={setSelectedSite}
                />
            ) : (
                <FourViewGrid scan={scan} />
            )}
            <View style={styles.toggle}>
                <SegmentedControl<ViewMode>
                    label={t('view.label')}
                    options={VIEW_MODES.map((value) => ({ value, label: t(`view.${value}`) }))}
                    value={viewMode}
                    onChange={setViewMode}
                />
            </View>
            <ChipScroller label={t('sites.label')}>
                {SITES.map((site) => (
                    <Chip
                        key={site}
                        label={t('sites.chip', {
                            site: t(`metrics:labels.${site}`),
                            value: formatValueWithUnit(getValue(scan, site), site),
                        })}
                        isSelected={site === highlightedSite}
                        onPress={() => toggleSite(site)}
                    />
                ))}
            </ChipScroller>
        </>
    );
}
