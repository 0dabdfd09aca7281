import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useProfile } from '@/queries/profile';

import { Figure } from './figure';
import { Glow } from './glow';

const VIEWFINDER_PATH = [
    'M2 42V22A20 20 0 0 1 22 2H42',
    'M198 2H218A20 20 0 0 1 238 22V42',
    'M238 278V298A20 20 0 0 1 218 318H198',
    'M42 318H22A20 20 0 0 1 2 298V278',
    'M28 150H212',
].join(' ');

const styles = StyleSheet.create((theme, runtime) => ({
    frame: {
        height: Math.min(
            Math.round(0.45 * runtime.screen.height) - theme.space(28),
            runtime.screen.width,
        ),
        aspectRatio: 3 / 4,
    },
    figure: { flex: 1, margin: theme.space(2), opacity: 0.45 },
    viewfinder: { ...StyleSheet.absoluteFillObject },
}));

/** A dimmed body in a viewfinder, for a screen that has no scan to show. */
export function ScanIllustration(): ReactNode {
    const { theme } = useUnistyles();
    const profile = useProfile();
    return (
        <View style={styles.frame}>
            <Glow />
            <View style={styles.figure}>
                <Figure sex={profile?.sex} />
            </View>
            <View style={styles.viewfinder}>
                <Svg width="100%" height="100%" viewBox="0 0 240 320">
                    <Path
                        d={VIEWFINDER_PATH}
                        fill="none"
                        stroke={theme.colors.accentText}
                        strokeWidth={4}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
        </View>
    );
}
