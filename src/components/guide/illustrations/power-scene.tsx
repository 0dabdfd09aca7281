import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { usePaints } from './canvas';
import { Platform, Tower } from './scanner-parts';
import { Callout, Floor } from './scene-parts';

export function PowerScene(): ReactNode {
    const paints = usePaints();
    return (
        <G>
            <Floor y={262} />
            <G transform="translate(298 184)">
                <Rect
                    x={-30}
                    y={-36}
                    width={60}
                    height={72}
                    rx={14}
                    fill={paints.control}
                    stroke={paints.border}
                    strokeWidth={1.5}
                />
                <Path d="M0 20v56c0 44-36 48-76 46" stroke={paints.accentControl} strokeWidth={4} />
                <Rect x={-5} y={16} width={10} height={14} rx={3} fill={paints.secondaryText} />
                <Rect x={-18} y={-22} width={36} height={42} rx={9} fill={paints.shell} />
                <Path d="M3-13L-7 1h6l-2 10L7-3H1Z" fill={paints.onPrimary} />
            </G>
            <Path d="M132 310c16 20 36 16 48 0" stroke={paints.accentControl} strokeWidth={4} />
            <Platform transform="translate(84 298) scale(0.9)" />
            <Circle cx={198} cy={64} r={58} fill={paints.halo} />
            <Circle
                cx={198}
                cy={64}
                r={30}
                stroke={paints.accentControl}
                strokeWidth={2}
                opacity={0.7}
            />
            <Circle
                cx={198}
                cy={64}
                r={43}
                stroke={paints.accentControl}
                strokeWidth={1.5}
                opacity={0.3}
            />
            <Tower transform="translate(198 306) scale(1.1)" />
            <Callout tipNumber={1} x={130} y={232} target={{ x: 156, y: 314 }} />
            <Callout tipNumber={2} x={298} y={108} target={{ x: 298, y: 140 }} />
            <Callout tipNumber={3} x={112} y={64} target={{ x: 168, y: 64 }} />
        </G>
    );
}
