import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { ReadyScan, Site } from '@/api/types';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useFormatter } from '@/hooks/use-formatter';

import type { CameraController } from './camera-controller';
import type { SitePositions } from './messages';

type Side = 'left' | 'right';

/** offset moves a label off the arm or hand beside its contour, as a fraction of the stage. */
const PERMANENT_LABELS: { site: Site; side: Side; offset: number }[] = [
    { site: 'chest', side: 'left', offset: -0.04 },
    { site: 'waist', side: 'right', offset: -0.05 },
    { site: 'hips', side: 'left', offset: 0.12 },
];
// Fractions of the stage's height. A label that follows its contour stays below the corner label.
const CORNER_POSITION = 0.07;
const MINIMUM_POSITION = 0.19;
const MAXIMUM_POSITION = 0.8;
const MAXIMUM_FONT_SCALE = 1.3;

const styles = StyleSheet.create((theme) => ({
    anchor: (side: Side, position: number) => ({
        position: 'absolute',
        [side]: 0,
        top: `${100 * position}%`,
        marginTop: -theme.size.touchTarget / 2,
    }),
    touchTarget: { minHeight: theme.size.touchTarget, justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: theme.space(1),
        paddingHorizontal: theme.space(2.5),
        paddingVertical: theme.space(1.25),
        borderRadius: theme.radius.pill,
        borderWidth: 1,
        variants: {
            isSelected: {
                true: { backgroundColor: theme.colors.accent, borderColor: theme.colors.accent },
                false: { backgroundColor: theme.colors.card, borderColor: theme.colors.border },
            },
        },
    },
}));

interface SiteSelection {
    scan: ReadyScan;
    selectedSite: Site | null;
    onSelectSite(site: Site | null): void;
}

function SitePill({
    scan,
    site,
    selectedSite,
    onSelectSite,
}: SiteSelection & { site: Site }): ReactNode {
    const { t } = useTranslation(['viewer', 'metrics']);
    const formatter = useFormatter();
    const isSelected = site === selectedSite;
    styles.useVariants({ isSelected });

    const name = t(`metrics:labels.${site}`);
    const value = formatter.formatScanValue(scan, site);
    return (
        <Touchable
            aria-label={t('siteLabel', { name, value, unit: formatter.getUnit(site) })}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelectSite(isSelected ? null : site)}
            style={styles.touchTarget}
        >
            <View style={styles.pill}>
                <Text
                    variant="footnote"
                    color={isSelected ? 'onAccent' : 'secondaryText'}
                    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                >
                    {name}
                </Text>
                <Text
                    variant="captionStrong"
                    color={isSelected ? 'onAccent' : 'text'}
                    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                >
                    {value}
                </Text>
            </View>
        </Touchable>
    );
}

interface SiteLabelsProps extends SiteSelection {
    sitePositions: SitePositions;
    controller: CameraController;
}

/**
 * Pills at the height of the torso's contours. Any other selected site has its pill in the top
 * corner, because at its own height the pill would cover an arm.
 */
export function SiteLabels({
    sitePositions,
    controller,
    ...selection
}: SiteLabelsProps): ReactNode {
    const zoom = useStore(controller.store, (camera) => camera.zoom);
    const originY = useStore(controller.store, (camera) => camera.origin.y);
    const { selectedSite } = selection;

    const labels = PERMANENT_LABELS.map(({ site, side, offset }) => ({
        site,
        side,
        position: ((sitePositions[site] ?? 0) - originY) * zoom + offset / zoom,
    })).filter(({ position }) => position > MINIMUM_POSITION && position < MAXIMUM_POSITION);
    if (selectedSite && !labels.some(({ site }) => site === selectedSite)) {
        labels.unshift({ site: selectedSite, side: 'right', position: CORNER_POSITION });
    }

    return labels.map(({ site, side, position }) => (
        <View key={`${site} ${side}`} style={styles.anchor(side, position)}>
            <SitePill site={site} {...selection} />
        </View>
    ));
}
