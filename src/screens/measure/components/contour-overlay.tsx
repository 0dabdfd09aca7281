import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { Site } from '@/api/types';
import { BASELINE_DASH_ARRAY, LegendItem } from '@/components/metrics/legend-item';
import { Text } from '@/components/primitives/text';
import type { Contour } from '@/queries/contours';

import { type PlanePoint, projectContour } from '../project-contour';

export const OVERLAY_SIZE = 140;
const STROKE_WIDTH = 2.5;

const styles = StyleSheet.create((theme) => ({
    overlay: { alignItems: 'center', gap: theme.space(1) },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        columnGap: theme.space(3),
        paddingTop: theme.space(1),
    },
}));

function getPolygon(contours: Contour[] | undefined, site: Site): PlanePoint[] {
    const contour = contours?.find((candidate) => candidate.site === site);
    return contour ? projectContour(contour.points) : [];
}

interface ContourOverlayProps {
    site: Site;
    latestContours: Contour[];
    baselineContours: Contour[] | undefined;
}

/** Draws the latest contour of site over the baseline's, with one scale and one center. */
export function ContourOverlay({
    site,
    latestContours,
    baselineContours,
}: ContourOverlayProps): ReactNode {
    const { t } = useTranslation(['measure', 'metrics', 'common']);
    const { colors } = useUnistyles().theme;
    const latestPolygon = getPolygon(latestContours, site);
    const baselinePolygon = getPolygon(baselineContours, site);

    const points = [...latestPolygon, ...baselinePolygon];
    const scale = (OVERLAY_SIZE / 2 - STROKE_WIDTH) / Math.max(...points.flat());
    const height = 2 * (scale * Math.max(...points.map(([, y]) => y)) + STROKE_WIDTH);
    const scalePolygon = (polygon: PlanePoint[]): number[] =>
        polygon.flatMap(([x, y]) => [OVERLAY_SIZE / 2 + x * scale, height / 2 + y * scale]);

    const labelKey = baselineContours ? 'crossSection.labelWithBaseline' : 'crossSection.label';
    const label = t(labelKey, { metric: t(`metrics:labels.${site}`) });
    return (
        <View accessible role="img" aria-label={label} style={styles.overlay}>
            <Svg width={OVERLAY_SIZE} height={height} strokeLinejoin="round">
                {baselineContours && (
                    <Polygon
                        points={scalePolygon(baselinePolygon)}
                        fill="none"
                        stroke={colors.secondaryText}
                        strokeWidth={1.5}
                        strokeDasharray={BASELINE_DASH_ARRAY}
                    />
                )}
                <Polygon
                    points={scalePolygon(latestPolygon)}
                    fill={colors.accent}
                    fillOpacity={0.16}
                    stroke={colors.accentText}
                    strokeWidth={STROKE_WIDTH}
                />
            </Svg>
            <Text variant="footnote" color="secondaryText">
                {t('crossSection.front')}
            </Text>
            {baselineContours && (
                <View style={styles.legend}>
                    <LegendItem kind="latest" label={t('crossSection.latest')} />
                    <LegendItem kind="baseline" label={t('common:baseline')} />
                </View>
            )}
        </View>
    );
}
