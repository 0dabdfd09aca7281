import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePaints } from './canvas';
import { PlatformTop, Tower } from './scanner-parts';
import { Callout, Floor } from './scene-parts';

export function UnboxScene(): ReactNode {
    const paints = usePaints();
    return (
        <G>
            <Floor y={282} />
            <Ellipse cx={165} cy={322} rx={150} ry={18} fill={paints.shadow} />
            <Path d="M78 200l-8-36h190l-8 36Z" fill={paints.border} />
            <Path d="M56 226l22-26h174l22 26Z" fill={paints.onAccent} opacity={0.6} />
            <Path d="M56 226l22-26-40-30-24 22ZM274 226l-22-26 40-30 24 22Z" fill={paints.border} />
            <PlatformTop transform="translate(138 176) rotate(-12)" isPowered={false} />
            <Tower transform="translate(216 286) rotate(7) scale(1.05)" isPowered={false} />
            <Path
                d="M56 226h218v88a8 8 0 0 1-8 8H64a8 8 0 0 1-8-8Z"
                fill={paints.control}
                stroke={paints.border}
            />
            <Path d="M56 226h218l10 20H46Z" fill={paints.border} />
            <G transform="translate(165 262)">
                <Circle r={5} fill={paints.accentText} />
                <Path
                    d="M-18 9q18 9 36 0M-11 21q11 4 22 0M-7 31q7 3 14 0M-12 40q12 4 24 0"
                    stroke={paints.accentText}
                    strokeWidth={5}
                />
            </G>
            <G transform="translate(312 316)">
                <Ellipse cy={16} rx={30} ry={7} fill={paints.shadow} />
                <Path
                    d="M-14 6c-22 0-14 22-44 22s-22-10-44-8"
                    stroke={paints.secondaryText}
                    strokeWidth={3}
                />
                <Path d="M-6-20v-9M6-20v-9" stroke={paints.secondaryText} strokeWidth={4} />
                <Rect x={-16} y={-20} width={32} height={36} rx={8} fill={paints.shell} />
            </G>
            <Callout tipNumber={1} x={312} y={84} target={{ x: 266, y: 84 }} />
            <Callout tipNumber={2} x={62} y={78} target={{ x: 90, y: 114 }} />
            <Callout tipNumber={3} x={312} y={244} target={{ x: 312, y: 276 }} />
        </G>
    );
}
