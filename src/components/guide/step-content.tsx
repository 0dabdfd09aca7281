import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useScreenReaderFocus } from '@/hooks/use-screen-reader-focus';
import { useUnits } from '@/queries/profile';

import { StepIllustration, type StepIllustrationProps } from './step-illustration';
import type { GuideStep } from './steps';

const styles = StyleSheet.create((theme, runtime) => ({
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

interface StepContentProps extends StepIllustrationProps {
    steps: readonly GuideStep[];
}

/** A step's illustration, text and numbered tips, as children of a ScreenBody. */
export function StepContent({ steps, step, layout }: StepContentProps): ReactNode {
    const { t } = useTranslation('setup');
    const wallDistance = t(`wallDistance.${useUnits()}`);
    const tips = Object.values<string>(
        t(`steps.${step}.tips`, { returnObjects: true, wallDistance }),
    );
    const { targetRef: titleRef, moveFocus } = useScreenReaderFocus();
    useEffect(moveFocus, [moveFocus, step]);

    return (
        <>
            <StepIllustration step={step} layout={layout} />
            <View style={styles.heading}>
                <Text variant="caption" color="secondaryText">
                    {t('stepCount', {
                        stepNumber: steps.indexOf(step) + 1,
                        stepCount: steps.length,
                    })}
                </Text>
                <Text ref={titleRef} role="heading" variant="title">
                    {t(`steps.${step}.title`)}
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
