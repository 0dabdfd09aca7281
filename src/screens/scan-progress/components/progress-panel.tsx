import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Easing, useWindowDimensions, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsCompactLayout } from '@/hooks/use-is-compact-layout';

import type { Progress } from '../progress';
import { CLOCK_INTERVAL_MS } from '../use-current-time';
import type { ScanSource } from './step-list';

const DIAMETER_PER_WINDOW_HEIGHT = 0.3;
const MAXIMUM_DIAMETER_PER_WINDOW_WIDTH = 0.8;

const styles = StyleSheet.create((theme, runtime) => ({
    panel: {
        flexGrow: 1,
        justifyContent: 'center',
        alignItems: 'center',
        paddingHorizontal: theme.space(5),
        paddingBottom: Math.round(0.03 * runtime.screen.height),
        borderBottomLeftRadius: theme.radius.card,
        borderBottomRightRadius: theme.radius.card,
        backgroundColor: theme.colors.accent,
    },
    indicator: { marginBottom: Math.round(0.02 * runtime.screen.height) },
    value: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
    unit: { marginTop: -theme.space(2), marginBottom: theme.space(2) },
}));

interface ProgressPanelProps {
    source: ScanSource;
    progress: Progress;
}

export function ProgressPanel({ source, progress }: ProgressPanelProps): ReactNode {
    const { t } = useTranslation('capture');
    const { theme } = useUnistyles();
    const { width, height } = useWindowDimensions();
    const diameter = Math.min(
        DIAMETER_PER_WINDOW_HEIGHT * height,
        MAXIMUM_DIAMETER_PER_WINDOW_WIDTH * width,
    );
    const isMotionReduced = useReducedMotion();
    const isCompact = useIsCompactLayout();
    const { stage, fraction, remainingSeconds, estimate } = progress;
    const percent = Math.floor(100 * fraction);

    const textKey = estimate?.kind === 'timeout' ? 'slow' : stage;
    const title = t(`stages.${textKey}.title`);
    const isFileUpload = source === 'import' && stage === 'uploading';
    const valueText =
        remainingSeconds === null
            ? t('percent', { percent })
            : `${remainingSeconds} ${t('remainingSeconds', { count: remainingSeconds })}`;
    useAnnouncement(title);

    return (
        <View style={styles.panel}>
            <View
                accessible
                role="progressbar"
                aria-label={title}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                aria-valuetext={valueText}
                style={styles.indicator}
            >
                {/* The key starts each stage's arc anew, so that it never runs backward. */}
                <AnimatedCircularProgress
                    key={stage}
                    prefill={100 * fraction}
                    size={Math.round(diameter)}
                    width={theme.space(4)}
                    fill={100 * fraction}
                    rotation={0}
                    lineCap="round"
                    tintColor={theme.colors.onAccent}
                    backgroundColor={theme.colors.accentControl}
                    duration={isMotionReduced ? 0 : CLOCK_INTERVAL_MS}
                    easing={Easing.linear}
                />
                <View style={styles.value}>
                    {remainingSeconds === null ? (
                        <Text variant="hero" color="onAccent" isTabular maxFontSizeMultiplier={1}>
                            {valueText}
                        </Text>
                    ) : (
                        <>
                            <Text
                                variant="timer"
                                color="onAccent"
                                isTabular
                                maxFontSizeMultiplier={1}
                            >
                                {remainingSeconds}
                            </Text>
                            <Text
                                variant="captionStrong"
                                color="onAccent"
                                maxFontSizeMultiplier={1.2}
                                style={styles.unit}
                            >
                                {t('remainingSeconds', { count: remainingSeconds })}
                            </Text>
                        </>
                    )}
                </View>
            </View>
            <Text
                role="heading"
                variant={isCompact ? 'heading' : 'title'}
                color="onAccent"
                isCentered
            >
                {title}
            </Text>
            <Text color="onAccent" isCentered>
                {t(isFileUpload ? 'fileUploadHint' : `stages.${textKey}.hint`)}
            </Text>
        </View>
    );
}
