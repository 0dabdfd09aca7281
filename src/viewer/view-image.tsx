import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useProfile } from '@/queries/profile';

import { fitBody } from './framing';
import { useLayoutSize } from './use-layout-size';

/** The server renders every view of every body in this frame. */
const IMAGE_SIZE_M = { width: 1.44, height: 2.16 };
const IMAGE_FLOOR_FROM_TOP_M = 2.12;
/** Width over height of a body in the scan pose. */
const TYPICAL_ASPECT_RATIO = 0.64;

const styles = StyleSheet.create({
    viewport: { ...StyleSheet.absoluteFillObject, alignItems: 'center', overflow: 'hidden' },
});

interface ViewImageProps {
    uri: string | undefined;
    /** Draws the body as a silhouette of this color. */
    tintColor?: string;
}

/** A stored view that fills its parent, framed as the 3D model would be. */
export function ViewImage({ uri, tintColor }: ViewImageProps): ReactNode {
    const { size, handleLayout } = useLayoutSize();
    const profile = useProfile();
    if (!profile) {
        return null;
    }

    const heightM = profile.heightCm / 100;
    const bodySizeM = { width: TYPICAL_ASPECT_RATIO * heightM, height: heightM };
    const { pixelsPerMetre, floorY } = fitBody(bodySizeM, size);
    const imageStyle = {
        top: floorY - IMAGE_FLOOR_FROM_TOP_M * pixelsPerMetre,
        width: IMAGE_SIZE_M.width * pixelsPerMetre,
        height: IMAGE_SIZE_M.height * pixelsPerMetre,
    };
    return (
        <View aria-hidden onLayout={handleLayout} style={styles.viewport}>
            {uri !== undefined && (
                <Image
                    source={{ uri }}
                    alt=""
                    cachePolicy="memory"
                    tintColor={tintColor}
                    style={imageStyle}
                />
            )}
        </View>
    );
}
