import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useUnits } from '@/queries/profile';

import { ClothingScene, PoseScene } from './illustrations/body-scenes';
import { Canvas } from './illustrations/canvas';
import { PairScene, WifiScene } from './illustrations/connection-scenes';
import { PlaceScene } from './illustrations/place-scene';
import { PowerScene } from './illustrations/power-scene';
import { LightingScene, ProcessScene } from './illustrations/room-scenes';
import { UnboxScene } from './illustrations/unbox-scene';
import type { GuideStep } from './steps';

const MINIMUM_CROPPED_HEIGHT = 96;
/** The band of a scene, in canvas units, that a cropped illustration always shows. */
const CROPPED_SCENE_HEIGHT = 200;

const styles = StyleSheet.create((theme, runtime) => ({
    illustration: {
        overflow: 'hidden',
        borderRadius: theme.radius.card,
        borderCurve: 'continuous',
        backgroundColor: theme.colors.card,
    },
    fullHeight: {
        flexGrow: 1,
        minHeight: Math.round(0.36 * runtime.screen.height),
        maxHeight: Math.round(1.1 * runtime.screen.width),
    },
    croppedHeight: (reservedHeight: number) => ({
        height: Math.max(
            MINIMUM_CROPPED_HEIGHT,
            runtime.screen.height - runtime.insets.top - runtime.insets.bottom - reservedHeight,
        ),
    }),
    heading: { gap: theme.space(1), paddingTop: theme.space(2) },
    tips: { gap: theme.space(2) },
    tip: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    tipNumber: {
        minWidth: theme.space(2) + theme.typography.footnoteStrong.lineHeight * runtime.fontScale,
        padding: theme.space(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    tipText: { flex: 1 },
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

interface StepContentProps {
    steps: readonly GuideStep[];
    step: GuideStep;
    /** Crops the illustration so that this much of the screen's height remains. */
    reservedHeight?: number;
}

/** A step's illustration, text and numbered tips, as children of a ScreenBody. */
export function StepContent({ steps, step, reservedHeight }: StepContentProps): ReactNode {
    const { t } = useTranslation('setup');
    const wallDistance = t(`wallDistance.${useUnits()}`);
    const tips: string[] = t(`steps.${step}.tips`, { returnObjects: true, wallDistance });
    const title = t(`steps.${step}.title`);
    useAnnouncement(title);
    const Scene = SCENES[step];

    return (
        <>
            <View
                style={[
                    styles.illustration,
                    reservedHeight ? styles.croppedHeight(reservedHeight) : styles.fullHeight,
                ]}
            >
                <Canvas visibleHeight={reservedHeight ? CROPPED_SCENE_HEIGHT : undefined}>
                    <Scene />
                </Canvas>
            </View>
            <View style={styles.heading}>
                <Text variant="caption" color="secondaryText">
                    {t('stepCount', {
                        stepNumber: steps.indexOf(step) + 1,
                        stepCount: steps.length,
                    })}
                </Text>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Text color="secondaryText">{t(`steps.${step}.message`)}</Text>
            </View>
            {tips.length > 0 && (
                <View style={styles.tips}>
                    {tips.map((tip, index) => (
                        <View key={tip} accessible style={styles.tip}>
                            <View style={styles.tipNumber}>
                                <Text variant="footnoteStrong" color="onAccent" isCentered>
                                    {index + 1}
                                </Text>
                            </View>
                            <Text variant="captionStrong" style={styles.tipText}>
                                {tip}
                            </Text>
                        </View>
                    ))}
                </View>
            )}
        </>
    );
}
