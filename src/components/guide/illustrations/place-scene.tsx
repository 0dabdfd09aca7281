import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useUnits } from '@/queries/profile';

import { usePaints } from './canvas';
import { CameraBeams, Platform, Tower } from './scanner-parts';
import { Callout, Floor, Label } from './scene-parts';

const TOWER_TRANSFORM = 'translate(312 262) scale(0.85)';

export function PlaceScene(): ReactNode {
    const { t } = useTranslation('setup');
    const units = useUnits();
    const paints = usePaints();
    return (
        <G>
            <Floor y={226} />
            <Path
                d="M120 226l-140 200M170 226l-77 200M220 226l-13 200M270 226l50 200M320 226l113 200"
                stroke={paints.card}
                strokeWidth={1.5}
            />
            <Path
                d="M-180-180H72V226L-180 478Z"
                fill={paints.control}
                stroke={paints.border}
                strokeWidth={1.5}
            />
            <Path d="M72 216v10L-180 478v-20Z" fill={paints.border} />
            <Path
                d="M16 76l36 8v58l-36 14Z"
                fill={paints.card}
                stroke={paints.border}
                strokeWidth={3}
            />
            <Path d="M22 140l9-22 6 10 4-8 6 12" stroke={paints.secondaryText} strokeWidth={1.5} />
            <CameraBeams transform={TOWER_TRANSFORM} />
            <Platform transform="translate(206 256) scale(0.85)" />
            <Tower transform={TOWER_TRANSFORM} />
            <G transform="translate(206 214)">
                <Rect
                    x={-34}
                    y={-10}
                    width={68}
                    height={20}
                    rx={10}
                    fill={paints.card}
                    stroke={paints.secondaryText}
                    strokeWidth={1.5}
                />
                <Path d="M-10-10v20M10-10v20" stroke={paints.secondaryText} strokeWidth={1.5} />
                <Circle r={5.5} fill={paints.accentControl} />
            </G>
            <Path
                d="M36 264v42M206 286v20"
                stroke={paints.secondaryText}
                strokeWidth={1.5}
                strokeDasharray="2 5"
            />
            <Path
                d="M36 310v14M206 310v14M36 317h170"
                stroke={paints.accentText}
                strokeWidth={2.5}
            />
            <Label x={121} y={317} text={t(`wallDistance.${units}`)} fill={paints.onAccent}>
                <Rect x={-32} y={-16} width={64} height={32} rx={16} fill={paints.accent} />
            </Label>
            <Callout tipNumber={1} x={108} y={186} target={{ x: 48, y: 186 }} />
            <Callout tipNumber={2} x={266} y={326} target={{ x: 266, y: 290 }} />
            <Callout tipNumber={3} x={254} y={62} target={{ x: 291, y: 99 }} />
        </G>
    );
}
