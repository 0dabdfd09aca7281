import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePaints } from './canvas';
import { Tower } from './scanner-parts';

/** The top of the tower, with its button at (274, 150). */
const CLOSE_UP_TRANSFORM = 'translate(274 634) scale(2.2)';

export function PairScene(): ReactNode {
    const paints = usePaints();
    return (
        <G>
            <Circle cx={274} cy={150} r={84} fill={paints.halo} />
            <Tower transform={CLOSE_UP_TRANSFORM} />
            <Circle cx={274} cy={150} r={25} stroke={paints.accentControl} strokeWidth={3} />
            <Circle
                cx={274}
                cy={150}
                r={56}
                stroke={paints.accentControl}
                strokeWidth={1.5}
                opacity={0.5}
            />
            <G transform="translate(86 180) rotate(-7)">
                <Rect
                    x={-42}
                    y={-80}
                    width={84}
                    height={160}
                    rx={18}
                    fill={paints.screen}
                    stroke={paints.secondaryText}
                    strokeWidth={3}
                />
                <Rect x={-11} y={-73} width={22} height={6} rx={3} fill={paints.border} />
                <Circle cy={-22} r={25} fill={paints.accent} />
                <Path
                    d="M-8-29L8-15l-8 7v-28l8 7-16 14"
                    stroke={paints.onAccent}
                    strokeWidth={2.5}
                />
                <Rect x={-32} y={20} width={64} height={20} rx={8} fill={paints.control} />
                <Rect
                    x={-32}
                    y={45}
                    width={64}
                    height={20}
                    rx={8}
                    fill={paints.control}
                    opacity={0.6}
                />
                <Path d="M-23 30h24" stroke={paints.text} strokeWidth={4} />
                <Path
                    d="M15 34v-2M20 34v-5M25 34v-8"
                    stroke={paints.accentText}
                    strokeWidth={2.5}
                />
            </G>
            <G stroke={paints.accentControl} strokeWidth={4}>
                <Path d="M148 146q7 12 0 24" />
                <Path d="M164 137q12 21 0 42" opacity={0.65} />
                <Path d="M180 128q17 30 0 60" opacity={0.35} />
            </G>
        </G>
    );
}

export function WifiScene(): ReactNode {
    const paints = usePaints();
    return (
        <G>
            <G transform="translate(100 226)">
                <Circle cy={-66} r={72} fill={paints.halo} opacity={0.5} />
                <Ellipse cy={34} rx={84} ry={9} fill={paints.shadow} />
                <Path
                    d="M-50 0l-10-50M50 0l10-50M-44 31h10M34 31h10"
                    stroke={paints.secondaryText}
                    strokeWidth={5}
                />
                <Rect
                    x={-66}
                    y={-4}
                    width={132}
                    height={34}
                    rx={13}
                    fill={paints.control}
                    stroke={paints.secondaryText}
                    strokeWidth={2.5}
                />
                {[-46, -33, -20].map((lightX) => (
                    <Circle key={lightX} cx={lightX} cy={13} r={3.5} fill={paints.accentControl} />
                ))}
                <Path d="M14 13h34" stroke={paints.border} strokeWidth={5} />
                <Circle cy={-42} r={6} fill={paints.accentControl} />
                <Path
                    d="M-16-58a23 23 0 0 1 32 0M-29-72a42 42 0 0 1 58 0M-42-86a61 61 0 0 1 84 0"
                    stroke={paints.accentControl}
                    strokeWidth={7}
                />
            </G>
            <Path
                d="M160 156h68"
                stroke={paints.accentText}
                strokeWidth={3}
                strokeDasharray="0.1 8"
            />
            <G transform="translate(194 156)">
                <Circle r={18} fill={paints.accent} />
                <Path
                    d="M-4.5-2v-3a4.5 4.5 0 0 1 9 0v3"
                    stroke={paints.onAccent}
                    strokeWidth={2.5}
                />
                <Rect x={-8} y={-2} width={16} height={11} rx={3} fill={paints.onAccent} />
            </G>
            <Tower transform={CLOSE_UP_TRANSFORM} />
        </G>
    );
}
