import { Image } from 'expo-image';
import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, G, Mask, Rect, Svg, Image as SvgImage } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { useProfile } from '@/queries/profile';

import { fitTorso, fitTypicalBody, getViewRectangle, type Rectangle } from './framing';

const ALPHA_MASK_STYLE = { maskType: 'alpha' } as const;
/** The fraction of a stored view's height that is above its floor shadow. */
const SILHOUETTE_HEIGHT_RATIO = 0.96;

const styles = StyleSheet.create({
    viewport: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
});

interface ViewFrameProps {
    isCroppedToTorso?: boolean;
    children(rectangle: Rectangle): ReactNode;
}

/** Fills its parent, and passes the rectangle in which to draw a view of the person shown. */
function ViewFrame({ isCroppedToTorso = false, children }: ViewFrameProps): ReactNode {
    const { size, handleLayout } = useLayoutSize();
    const profile = useProfile();
    const getFraming = isCroppedToTorso ? fitTorso : fitTypicalBody;
    return (
        <View aria-hidden onLayout={handleLayout} style={styles.viewport}>
            {profile && children(getViewRectangle(getFraming(profile.heightCm / 100, size), size))}
        </View>
    );
}

/** A stored view, framed as the 3D model would be. */
export function ViewImage({ uri }: { uri: string }): ReactNode {
    return (
        <ViewFrame>
            {({ x, y, width, height }) => (
                <Image
                    source={{ uri }}
                    alt=""
                    cachePolicy="memory"
                    style={{ left: x, top: y, width, height }}
                />
            )}
        </ViewFrame>
    );
}

interface ViewOverlayProps {
    uri: string;
    referenceUri: string;
    isCroppedToTorso: boolean;
}

/** Two stored views at one scale: clay where both have a body, a solid color where one has. */
export function ViewOverlay({ uri, referenceUri, isCroppedToTorso }: ViewOverlayProps): ReactNode {
    const { colors } = useUnistyles().theme;
    const maskId = useId();
    const referenceMaskId = useId();
    return (
        <ViewFrame isCroppedToTorso={isCroppedToTorso}>
            {(rectangle) => {
                const silhouette = {
                    ...rectangle,
                    height: SILHOUETTE_HEIGHT_RATIO * rectangle.height,
                };
                return (
                    <Svg width="100%" height="100%">
                        <Defs>
                            <Mask id={maskId} maskUnits="userSpaceOnUse" style={ALPHA_MASK_STYLE}>
                                <SvgImage {...rectangle} href={uri} />
                            </Mask>
                            <Mask
                                id={referenceMaskId}
                                maskUnits="userSpaceOnUse"
                                style={ALPHA_MASK_STYLE}
                            >
                                <SvgImage {...rectangle} href={referenceUri} />
                            </Mask>
                        </Defs>
                        <Rect
                            {...silhouette}
                            fill={colors.changeIncrease}
                            mask={`url(#${maskId})`}
                        />
                        <G mask={`url(#${referenceMaskId})`}>
                            <Rect {...silhouette} fill={colors.changeDecrease} />
                            <SvgImage {...rectangle} href={uri} />
                        </G>
                    </Svg>
                );
            }}
        </ViewFrame>
    );
}
