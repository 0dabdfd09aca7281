import dayjs from 'dayjs';

import { formatIsoDate } from '@/helpers/dates';
import type { DateStyle } from '@/helpers/formatter';
import type { SeriesPoint } from '@/helpers/series';

const MILLISECONDS_PER_DAY = 86_400_000;

/** The first interval whose minimumDayCount the axis spans is used. labelWidth includes a gap. */
const TICK_INTERVALS = [
    { minimumDayCount: 731, unit: 'year', dateStyle: 'year', labelWidth: 48 },
    { minimumDayCount: 367, unit: 'month', dateStyle: 'shortMonthAndYear', labelWidth: 72 },
    { minimumDayCount: 93, unit: 'month', dateStyle: 'month', labelWidth: 44 },
    { minimumDayCount: 4, unit: 'day', dateStyle: 'short', labelWidth: 60 },
] as const;

export interface TimeTick {
    timeMs: number;
    /** YYYY-MM-DD */
    date: string;
    dateStyle: DateStyle;
}

function createScanTick({ timeMs, scan }: SeriesPoint): TimeTick {
    return { timeMs, date: scan.localDate, dateStyle: 'short' };
}

/** Returns evenly spaced calendar boundaries whose labels fit side by side in axisWidth. */
export function getTimeTicks(
    firstPoint: SeriesPoint,
    lastPoint: SeriesPoint,
    axisWidth: number,
): TimeTick[] {
    const dayCount = (lastPoint.timeMs - firstPoint.timeMs) / MILLISECONDS_PER_DAY;
    const interval = TICK_INTERVALS.find(({ minimumDayCount }) => dayCount >= minimumDayCount);
    if (!interval) {
        return (dayCount === 0 ? [lastPoint] : [firstPoint, lastPoint]).map(createScanTick);
    }

    const { unit, dateStyle, labelWidth } = interval;
    const start = dayjs(firstPoint.timeMs);
    const end = dayjs(lastPoint.timeMs);
    const step = Math.ceil((end.diff(start, unit, true) * labelWidth) / axisWidth);
    const ticks: TimeTick[] = [];
    // Starting half a step in keeps the first label away from the card's edge.
    let boundary = start.startOf(unit).add(Math.ceil(step / 2), unit);
    while (!boundary.isAfter(end)) {
        ticks.push({ timeMs: boundary.valueOf(), date: formatIsoDate(boundary), dateStyle });
        boundary = boundary.add(step, unit);
    }
    return ticks;
}
