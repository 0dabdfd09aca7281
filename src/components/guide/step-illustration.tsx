import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ClothingScene, PoseScene } from './illustrations/body-scenes';
import { Canvas } from './illustrations/canvas';
import { PairScene, WifiScene } from './illustrations/connection-scenes';
import { PlaceScene } from './illustrations/place-scene';
import { PowerScene } from './illustrations/power-scene';
import { LightingScene, ProcessScene } from './illustrations/room-scenes';
import { UnboxScene } from './illustrations/unbox-scene';
import type { GuideStep } from './steps';

/** The height that a step's header, text and controls take from the screen. */
const RESERVED_HEIGHTS = { list: 500, form: 680 };
const MINIMUM_CROPPED_HEIGHT = 96;
/** Below this screen height, an illustration would push a form's submit button out of view. */
const SHORT_SCREEN_HEIGHT = 620;
/** The band of a scene, in canvas units, that a cropped illustration always shows. */
const CROPPED_SCENE_HEIGHT = 200;

const styles = StyleSheet.create((theme, runtime) => ({
    card: {
        overflow: 'hidden',
        maxHeight: Math.round(1.1 * runtime.screen.width),
        borderRadius: theme.radius.card,
        borderCurve: 'continuous',
        backgroundColor: theme.colors.card,
        variants: {
            layout: {
                text: { flexGrow: 1, minHeight: Math.round(0.3 * runtime.screen.height) },
                list: {
                    height: Math.max(
                        MINIMUM_CROPPED_HEIGHT,
                        runtime.screen.height - RESERVED_HEIGHTS.list,
                    ),
                },
                form: {
                    display: runtime.screen.height < SHORT_SCREEN_HEIGHT ? 'none' : 'flex',
                    height: Math.max(
                        MINIMUM_CROPPED_HEIGHT,
                        runtime.screen.height - RESERVED_HEIGHTS.form,
                    ),
                },
            },
        },
    },
}));

const SCENES: Record<GuideStep, ComponentType> = {
    unbox: UnboxScene,
    place: PlaceScene,
    power: PowerScene,
    pair: PairScene,
    wifi: WifiScene,
    pose: PoseScene,
    clothing: ClothingScene,
    lighting: LightingScene,
    process: ProcessScene,
};

export interface StepIllustrationProps {
    step: GuideStep;
    /** What follows the illustration, which is cropped to leave room for a list or a form. */
    layout?: 'text' | 'list' | 'form';
}

export function StepIllustration({ step, layout = 'text' }: StepIllustrationProps): ReactNode {
    styles.useVariants({ layout });
    const Scene = SCENES[step];
    return (
        <View style={styles.card}>
            <Canvas visibleHeight={layout === 'text' ? undefined : CROPPED_SCENE_HEIGHT}>
                <Scene />
            </Canvas>
        </View>
    );
}
