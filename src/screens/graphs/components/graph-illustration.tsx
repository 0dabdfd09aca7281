import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** A first point and the dotted line that later scans will draw. */
export function GraphIllustration(): ReactNode {
    const { colors } = useUnistyles().theme;
    return (
        <Svg width={208} height={88} fill="none" strokeLinecap="round">
            <Path d="M0 1H208 M0 44H208 M0 87H208" stroke={colors.border} strokeOpacity={0.6} />
            <Path
                d="M14 56C44 56 48 22 78 22S114 64 140 64S174 36 194 32"
                stroke={colors.accentText}
                strokeWidth={3}
                strokeDasharray={[0.1, 8]}
            />
            <Circle cx={14} cy={56} r={13} fill={colors.accent} fillOpacity={0.2} />
            <Circle cx={14} cy={56} r={6} fill={colors.accentText} />
            <Circle
                cx={194}
                cy={32}
                r={6}
                fill={colors.card}
                stroke={colors.text}
                strokeWidth={2}
            />
        </Svg>
    );
}
