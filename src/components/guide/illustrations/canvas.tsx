import { createContext, type PropsWithChildren, type ReactNode, use, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, LinearGradient, RadialGradient, Stop, Svg } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { ColorName } from '@/theme/tokens';

const styles = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFillObject },
});

type GradientName = 'shell' | 'shadow' | 'halo' | 'beam' | 'lamplight' | 'floor';

const GradientPrefixContext = createContext('');
const PointsPerUnitContext = createContext(0);

/** Returns the enclosing Canvas's scale, which is 0 until its first layout. */
export function usePointsPerUnit(): number {
    return use(PointsPerUnitContext);
}

/** Returns the theme's colors and the enclosing Canvas's gradients, as fill or stroke values. */
export function usePaints(): Record<ColorName | GradientName, string> {
    const { theme } = useUnistyles();
    const prefix = use(GradientPrefixContext);
    return {
        ...theme.colors,
        shell: `url(#${prefix}shell)`,
        shadow: `url(#${prefix}shadow)`,
        halo: `url(#${prefix}halo)`,
        beam: `url(#${prefix}beam)`,
        lamplight: `url(#${prefix}lamplight)`,
        floor: `url(#${prefix}floor)`,
    };
}

interface CanvasProps extends PropsWithChildren {
    /** The height of the centered band that must stay visible. */
    visibleHeight?: number;
}

/**
 * A decorative drawing of 360 x 360 units, scaled to fit its parent. Shapes may extend past that
 * square, and show where the parent has another aspect ratio.
 */
export function Canvas({ visibleHeight = 360, children }: CanvasProps): ReactNode {
    const { colors } = useUnistyles().theme;
    const prefix = useId();
    const { size, handleLayout } = useLayoutSize();
    const pointsPerUnit = Math.min(size.width / 360, size.height / visibleHeight);
    const viewBox = `0 ${(360 - visibleHeight) / 2} 360 ${visibleHeight}`;
    return (
        <View aria-hidden onLayout={handleLayout} style={styles.fill}>
            <Svg
                width="100%"
                height="100%"
                viewBox={viewBox}
                fill="none"
                strokeLinecap="round"
                strokeLinejoin="round"
            >
                <Defs>
                    <LinearGradient id={`${prefix}shell`}>
                        <Stop offset={0} stopColor={colors.secondaryText} />
                        <Stop offset={0.25} stopColor={colors.text} />
                        <Stop offset={0.6} stopColor={colors.text} />
                        <Stop offset={1} stopColor={colors.secondaryText} />
                    </LinearGradient>
                    <LinearGradient id={`${prefix}beam`}>
                        <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
                        <Stop offset={1} stopColor={colors.accent} stopOpacity={0.3} />
                    </LinearGradient>
                    <LinearGradient id={`${prefix}lamplight`} x2={0} y2={1}>
                        <Stop offset={0} stopColor={colors.accent} stopOpacity={0.4} />
                        <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
                    </LinearGradient>
                    <LinearGradient id={`${prefix}floor`} x2={0} y2={1}>
                        <Stop offset={0} stopColor={colors.control} />
                        <Stop offset={1} stopColor={colors.control} stopOpacity={0.5} />
                    </LinearGradient>
                    <RadialGradient id={`${prefix}shadow`}>
                        <Stop offset={0.4} stopColor={colors.onAccent} stopOpacity={0.4} />
                        <Stop offset={1} stopColor={colors.onAccent} stopOpacity={0} />
                    </RadialGradient>
                    <RadialGradient id={`${prefix}halo`}>
                        <Stop offset={0} stopColor={colors.accent} stopOpacity={0.6} />
                        <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
                    </RadialGradient>
                    <RadialGradient id={`${prefix}glow`}>
                        <Stop offset={0} stopColor={colors.glow} />
                        <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Circle cx={180} cy={180} r={180} fill={`url(#${prefix}glow)`} />
                <GradientPrefixContext value={prefix}>
                    <PointsPerUnitContext value={pointsPerUnit}>{children}</PointsPerUnitContext>
                </GradientPrefixContext>
            </Svg>
        </View>
    );
}
