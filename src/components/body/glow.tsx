import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

const styles = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});

/** A radial gradient behind a body. It fills its parent. */
export function Glow(): ReactNode {
    const { theme } = useUnistyles();
    const gradientId = useId();
    return (
        <View aria-hidden style={styles.fill}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0} stopColor={theme.colors.glow} stopOpacity={1} />
                        <Stop offset={0.55} stopColor={theme.colors.glow} stopOpacity={0.4} />
                        <Stop offset={1} stopColor={theme.colors.glow} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={100} height={100} fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}
