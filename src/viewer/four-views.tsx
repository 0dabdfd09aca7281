import type { UseQueryResult } from '@tanstack/react-query';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ListedScan } from '@/api/types';
import { Spinner } from '@/components/feedback/spinner';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useScanFileUri } from '@/queries/scan-files';

import { FileError, getFailedQueries } from './file-error';
import { ViewImage, ViewOverlay } from './view-image';

type ViewName = 'front' | 'back' | 'left' | 'right';

const GRID_ROWS: ViewName[][] = [
    ['front', 'back'],
    ['left', 'right'],
];
const MAXIMUM_FONT_SCALE = 1.3;

const styles = StyleSheet.create((theme) => ({
    grid: { flex: 1, gap: theme.space(2) },
    row: { flex: 1, flexDirection: 'row', gap: theme.space(2) },
    tile: {
        flex: 1,
        overflow: 'hidden',
        borderRadius: theme.radius.smallCard,
        backgroundColor: theme.colors.card,
    },
    images: { flex: 1, justifyContent: 'center' },
    button: {
        ...StyleSheet.absoluteFillObject,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        padding: theme.space(3.5),
        paddingLeft: theme.space(2),
    },
    // The background keeps the label legible where it overlaps the body.
    label: {
        paddingHorizontal: theme.space(1),
        borderRadius: theme.radius.control,
        backgroundColor: theme.colors.card,
    },
}));

function useViewQueries(scan: ListedScan | undefined): Record<ViewName, UseQueryResult<string>> {
    return {
        front: useScanFileUri(scan, 'front.webp'),
        back: useScanFileUri(scan, 'back.webp'),
        left: useScanFileUri(scan, 'left.webp'),
        right: useScanFileUri(scan, 'right.webp'),
    };
}

interface FourViewsProps {
    scan: ListedScan;
    /** Overlaid with scan. The grid then shows the torso, where a difference is visible. */
    referenceScan?: ListedScan;
}

/** The stored views in a grid that fills its parent. Pressing a view enlarges it. */
export function FourViews({ scan, referenceScan }: FourViewsProps): ReactNode {
    const { t } = useTranslation('viewer');
    const [enlargedView, setEnlargedView] = useState<ViewName | null>(null);
    const queries = useViewQueries(scan);
    const referenceQueries = useViewQueries(referenceScan);

    const failedQueries = getFailedQueries([
        ...Object.values(queries),
        ...Object.values(referenceQueries),
    ]);
    if (failedQueries.length > 0) {
        return <FileError failedQueries={failedQueries} />;
    }

    function renderImage(view: ViewName): ReactNode {
        const uri = queries[view].data;
        const referenceUri = referenceQueries[view].data;
        if (uri && referenceUri) {
            return (
                <ViewOverlay
                    uri={uri}
                    referenceUri={referenceUri}
                    isCroppedToTorso={!enlargedView}
                />
            );
        }
        return uri && !referenceScan ? <ViewImage uri={uri} /> : <Spinner color="secondaryText" />;
    }

    function renderTile(view: ViewName): ReactNode {
        const name = t(`views.${view}`);
        return (
            <View key={view} style={styles.tile}>
                <View
                    accessible
                    role="img"
                    aria-label={t(referenceScan ? 'views.overlayLabel' : 'views.label', { name })}
                    style={styles.images}
                >
                    {renderImage(view)}
                </View>
                <Touchable
                    aria-label={enlargedView ? t('views.showAll') : t('views.enlarge', { name })}
                    onPress={() => setEnlargedView(enlargedView ? null : view)}
                    style={styles.button}
                >
                    <Text
                        variant="footnote"
                        color="secondaryText"
                        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                        style={styles.label}
                    >
                        {name}
                    </Text>
                    <Icon
                        icon={enlargedView ? Minimize2 : Maximize2}
                        color="secondaryText"
                        size={14}
                    />
                </Touchable>
            </View>
        );
    }

    const rows = enlargedView ? [[enlargedView]] : GRID_ROWS;
    return (
        <View style={styles.grid}>
            {rows.map((views, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {views.map(renderTile)}
                </View>
            ))}
        </View>
    );
}
