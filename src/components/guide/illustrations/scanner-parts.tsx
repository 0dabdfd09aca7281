import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { usePaints } from './canvas';

const CAMERA_OFFSETS = [-184, -114, -44];
const FOOTPRINT_PATH =
    'M19-30c9 0 13 10 12 21-1 9-4 15-4 26 0 8-4 12-9 12s-8-4-8-10c0-8 4-12 3-19-1-6-4-9-4-17 0-8 4-13 10-13Z';

interface PartProps {
    /** An SVG transform that positions the part's origin. */
    transform: string;
    isPowered?: boolean;
}

/** The camera tower, 240 units high, with its button at y = -220. The origin is on the floor. */
export function Tower({ transform, isPowered = true }: PartProps): ReactNode {
    const paints = usePaints();
    const lightColor = isPowered ? paints.accent : paints.secondaryText;
    return (
        <G transform={transform}>
            <Ellipse cy={4} rx={46} ry={12} fill={paints.shadow} />
            <Path d="M-30-5v5a30 8 0 0 0 60 0v-5Z" fill={paints.secondaryText} />
            <Ellipse cy={-5} rx={30} ry={8} fill={paints.shell} />
            <Path d="M-16-6v-218a16 16 0 0 1 32 0V-6a16 4 0 0 1-32 0Z" fill={paints.shell} />
            <Rect
                x={-8}
                y={-198}
                width={16}
                height={168}
                rx={8}
                fill={paints.onAccent}
                stroke={paints.secondaryText}
                strokeWidth={0.6}
            />
            {CAMERA_OFFSETS.map((offset) => (
                <G key={offset} transform={`translate(0 ${offset})`}>
                    <Circle r={5} stroke={paints.border} strokeWidth={1.4} />
                    <Circle r={2} fill={lightColor} />
                </G>
            ))}
            <Circle cy={-220} r={8} fill={paints.onAccent} />
            <Circle cy={-220} r={5} stroke={lightColor} strokeWidth={2} />
        </G>
    );
}

/** The platform from above, with a radius of 70 units around the origin. */
export function PlatformTop({ transform, isPowered = true }: PartProps): ReactNode {
    const paints = usePaints();
    return (
        <G transform={transform}>
            <Circle r={70} fill={paints.text} />
            <Circle r={62} fill={paints.control} />
            <Circle
                r={55}
                stroke={isPowered ? paints.accentControl : paints.border}
                strokeWidth={4}
            />
            <Path d={FOOTPRINT_PATH} fill={paints.secondaryText} opacity={0.5} />
            <Path
                d={FOOTPRINT_PATH}
                fill={paints.secondaryText}
                opacity={0.5}
                transform="scale(-1 1)"
            />
        </G>
    );
}

/** The platform on the floor. The origin is the center of its top. */
export function Platform({ transform, isPowered }: PartProps): ReactNode {
    const paints = usePaints();
    return (
        <G transform={transform}>
            <Ellipse cy={13} rx={92} ry={23} fill={paints.shadow} />
            <Path d="M-70 0v9a70 17 0 0 0 140 0V0Z" fill={paints.secondaryText} />
            <PlatformTop transform="scale(1 0.243)" isPowered={isPowered} />
        </G>
    );
}

/** The fields of view of a Tower with the same transform, pointing left. */
export function CameraBeams({ transform }: Pick<PartProps, 'transform'>): ReactNode {
    const paints = usePaints();
    return (
        <G transform={transform} fill={paints.beam}>
            {CAMERA_OFFSETS.map((offset) => (
                <Path key={offset} d={`M0 ${offset}l-190-62v106Z`} />
            ))}
        </G>
    );
}
