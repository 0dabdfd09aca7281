import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Canvas } from './canvas';
import { CameraBeams, Platform, Tower } from './scanner-parts';

const TOWER_TRANSFORM = 'translate(274 322) scale(1.25)';

const styles = StyleSheet.create((_theme, runtime) => ({
    frame: (screenFraction: number) => ({
        alignSelf: 'center',
        height: Math.round(Math.min(screenFraction * runtime.screen.height, runtime.screen.width)),
        aspectRatio: 1,
    }),
}));

interface ScannerIllustrationProps {
    isPowered: boolean;
    /** The illustration's height as a fraction of the screen's. */
    screenFraction: number;
}

export function ScannerIllustration({
    isPowered,
    screenFraction,
}: ScannerIllustrationProps): ReactNode {
    return (
        <View style={styles.frame(screenFraction)}>
            <Canvas>
                {isPowered && <CameraBeams transform={TOWER_TRANSFORM} />}
                <Platform transform="translate(130 312) scale(1.25)" isPowered={isPowered} />
                <Tower transform={TOWER_TRANSFORM} isPowered={isPowered} />
            </Canvas>
        </View>
    );
}
