import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.5;

const styles = StyleSheet.create((theme) => ({
    group: { gap: theme.space(3) },
    block: (width: DimensionValue, height: number) => ({
        width,
        height,
        flexShrink: 1,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.control,
    }),
}));

/** Pulses its blocks and announces them as loading. Reanimated honors reduced motion. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(
            withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
        );
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
            <View style={styles.group}>{children}</View>
        </Animated.View>
    );
}

interface SkeletonBlockProps {
    height: number;
    width?: DimensionValue;
}

export function SkeletonBlock({ height, width = '100%' }: SkeletonBlockProps): ReactNode {
    return <View style={styles.block(width, height)} />;
}
