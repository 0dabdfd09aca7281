import type { PropsWithChildren, ReactNode } from 'react';
import { Circle, G, Image, Line, Rect, Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { type FigureView, getFigureSource } from '@/components/body/figure-sources';
import { useProfile } from '@/queries/profile';

import { usePaints, usePointsPerUnit } from './canvas';

const LABEL_FONT_SIZE = 16;
const FIGURE_ASPECT_RATIO = 2 / 3;
/** The position of the soles in a figure, as a fraction of its height. */
const SOLE_FRACTION = 0.96;

interface Point {
    x: number;
    y: number;
}

interface PersonProps extends Point {
    view: FigureView;
    height: number;
}

/** A body of the profile's sex, standing at x, y. */
export function Person({ view, x, y, height }: PersonProps): ReactNode {
    const sex = useProfile()?.sex;
    const width = height * FIGURE_ASPECT_RATIO;
    return (
        <Image
            href={getFigureSource(view, sex)}
            x={x - width / 2}
            y={y - height * SOLE_FRACTION}
            width={width}
            height={height}
        />
    );
}

/** A floor that starts at y and fades toward the viewer. */
export function Floor({ y }: Pick<Point, 'y'>): ReactNode {
    const paints = usePaints();
    return <Rect x={-180} y={y} width={720} height={200} fill={paints.floor} />;
}

interface LabelProps extends Point, PropsWithChildren {
    text: string;
    fill: string;
}

/** Text at x, y over children, which are centered on 0, 0. On a small Canvas, both are enlarged. */
export function Label({ x, y, text, fill, children }: LabelProps): ReactNode {
    const { theme } = useUnistyles();
    const sizePoints = LABEL_FONT_SIZE * usePointsPerUnit();
    const scale = sizePoints > 0 ? Math.max(1, theme.typography.footnote.fontSize / sizePoints) : 1;
    return (
        <G transform={`translate(${x} ${y}) scale(${scale})`}>
            {children}
            <Text
                y={5.5}
                fill={fill}
                fontFamily={theme.fonts.bold}
                fontSize={LABEL_FONT_SIZE}
                textAnchor="middle"
            >
                {text}
            </Text>
        </G>
    );
}

interface CalloutProps extends Point {
    /** The number of the step's tip that explains target. */
    tipNumber: number;
    target: Point;
}

export function Callout({ tipNumber, x, y, target }: CalloutProps): ReactNode {
    const paints = usePaints();
    return (
        <G>
            <Line
                x1={x}
                y1={y}
                x2={target.x}
                y2={target.y}
                stroke={paints.accentText}
                strokeWidth={1.5}
            />
            <Circle cx={target.x} cy={target.y} r={3} fill={paints.accentText} />
            <Label x={x} y={y} text={String(tipNumber)} fill={paints.onAccent}>
                <Circle r={13} fill={paints.accent} />
            </Label>
        </G>
    );
}
