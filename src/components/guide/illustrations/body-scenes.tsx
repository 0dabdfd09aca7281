import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { usePaints } from './canvas';
import { Platform } from './scanner-parts';
import { Callout, Floor, Person } from './scene-parts';

const LOOSE_SHIRT_PATH = 'M-8-18q8 8 16 0l16 8-5 12-6-2 2 20q-15-4-30 0l2-20-6 2-5-12Z';
const SHOE_PATH = 'M-22 12v-22q8 6 14-2l12 11q18 2 19 13ZM-22 6H20M-3-7l-4 4M2-3l-4 4';

export function PoseScene(): ReactNode {
    const paints = usePaints();
    return (
        <G>
            <Floor y={286} />
            <Path d="M180 10L50 216h260Z" fill={paints.lamplight} opacity={0.6} />
            <Path
                d="M50 216L180 10l130 206"
                stroke={paints.accentText}
                strokeWidth={2}
                strokeDasharray="1 7"
            />
            <Platform transform="translate(180 314) scale(1.15)" />
            <Person view="front" x={180} y={318} height={300} />
            <Callout tipNumber={1} x={278} y={58} target={{ x: 202, y: 58 }} />
            <Callout tipNumber={2} x={52} y={132} target={{ x: 116, y: 132 }} />
            <Callout tipNumber={3} x={296} y={268} target={{ x: 222, y: 300 }} />
        </G>
    );
}

function ExcludedGarment({ path, transform }: { path: string; transform: string }): ReactNode {
    const paints = usePaints();
    return (
        <G transform={transform}>
            <Rect x={-36} y={-36} width={72} height={72} rx={22} fill={paints.control} />
            <Path d={path} stroke={paints.secondaryText} strokeWidth={2.5} />
            <Circle cx={30} cy={-30} r={11} fill={paints.text} />
            <Path d="M26-34l8 8m0-8l-8 8" stroke={paints.onPrimary} strokeWidth={2.5} />
        </G>
    );
}

export function ClothingScene(): ReactNode {
    return (
        <G>
            <Floor y={286} />
            <ExcludedGarment path={LOOSE_SHIRT_PATH} transform="translate(58 124)" />
            <ExcludedGarment path={SHOE_PATH} transform="translate(58 216)" />
            <Platform transform="translate(206 314) scale(1.15)" />
            <Person view="clothing" x={206} y={318} height={310} />
            <Callout tipNumber={1} x={320} y={48} target={{ x: 230, y: 48 }} />
            <Callout tipNumber={2} x={320} y={232} target={{ x: 245, y: 190 }} />
            <Callout tipNumber={3} x={320} y={278} target={{ x: 248, y: 302 }} />
        </G>
    );
}
