import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { usePaints } from './canvas';
import { CameraBeams, Platform, Tower } from './scanner-parts';
import { Callout, Floor, Label, Person } from './scene-parts';

const TOWER_TRANSFORM = 'translate(314 312) scale(0.98)';

export function LightingScene(): ReactNode {
    const paints = usePaints();
    return (
        <G>
            <Floor y={276} />
            <G transform="translate(68 110)">
                <Rect x={-40} y={6} width={80} height={104} fill={paints.warning} opacity={0.7} />
                <Path
                    d="M-48 0H-1l-2 122q-11 6-23 0t-22 0ZM48 0H1l2 122q11 6 23 0t22 0Z"
                    fill={paints.border}
                />
                <Path
                    d="M-37 6v108M-25 6v108M-13 6v110M13 6v110M25 6v108M37 6v108"
                    stroke={paints.control}
                    strokeWidth={3}
                />
                <Path d="M-53 0H53" stroke={paints.secondaryText} strokeWidth={4} />
            </G>
            <G transform="translate(194 46)">
                <Path d="M-26 0h52l104 290h-260Z" fill={paints.lamplight} />
                <Path d="M0-220v196" stroke={paints.secondaryText} strokeWidth={2} />
                <Circle r={10} fill={paints.accent} />
                <Path d="M-30 0a30 26 0 0 1 60 0Z" fill={paints.shell} />
            </G>
            <Platform transform="translate(194 308) scale(0.95)" />
            <Person view="side" x={192} y={311} height={246} />
            <Tower transform={TOWER_TRANSFORM} />
            <Callout tipNumber={1} x={116} y={34} target={{ x: 158, y: 34 }} />
            <Callout tipNumber={2} x={44} y={270} target={{ x: 44, y: 216 }} />
            <Callout tipNumber={3} x={266} y={96} target={{ x: 291, y: 126 }} />
        </G>
    );
}

export function ProcessScene(): ReactNode {
    const { t } = useTranslation('setup');
    const paints = usePaints();
    return (
        <G>
            <Floor y={276} />
            <CameraBeams transform={TOWER_TRANSFORM} />
            <Platform transform="translate(164 304)" />
            <Person view="threeQuarter" x={164} y={308} height={268} />
            <Tower transform={TOWER_TRANSFORM} />
            <G stroke={paints.accentText} strokeWidth={3}>
                <Path d="M78 300c-26 24 26 44 86 44 40 0 74-8 88-22M240 322l13-2-1 13" />
                <Path d="M305 64a13 13 0 0 1 18 0M297 55a25 25 0 0 1 34 0" />
            </G>
            <Label x={58} y={64} text={t('captureDuration')} fill={paints.text}>
                <Circle r={32} stroke={paints.border} strokeWidth={6} />
                <Path d="M0-32A32 32 0 1 1-32 0" stroke={paints.accentControl} strokeWidth={6} />
            </Label>
            <Callout tipNumber={1} x={70} y={238} target={{ x: 124, y: 284 }} />
            <Callout tipNumber={2} x={32} y={314} target={{ x: 62, y: 314 }} />
            <Callout tipNumber={3} x={254} y={52} target={{ x: 286, y: 52 }} />
        </G>
    );
}
