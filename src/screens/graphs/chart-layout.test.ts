import dayjs from 'dayjs';
import { array, assert, integer, property } from 'fast-check';

import { createChartLayout, findNearestPoint, PLOT_BOTTOM } from './chart-layout';

function createPoint(dayIndex, value) {
    const time = dayjs('2026-01-10T12:00:00').add(dayIndex * 24, 'hour');
    return { scan: { localDate: time.format('YYYY-MM-DD') }, timeMs: time.valueOf(), value };
}

function createLayout({
    values = [80, 79],
    dayIndices = [...values.keys()],
    baselineValue,
    metric = 'weight',
    width = 338,
    fontScale = 1,
}) {
    return createChartLayout({
        series: values.map((value, index) => createPoint(dayIndices[index], value)),
        baselinePoint: baselineValue && createPoint(-400, baselineValue),
        metric,
        width,
        fontScale,
    });
}

const getTickValues = ({ valueTicks }) => valueTicks.map(({ value }) => value);

describe('time axis', () => {
    test('scans on days 0, 1 and 100 are at 0%, 1% and 100% of the width', () => {
        const { points } = createLayout({
            values: [80, 79.5, 79],
            dayIndices: [0, 1, 100],
            width: 180,
        });

        expect(points.map(({ x }) => Math.round(x))).toEqual([30, 31, 130]);
    });

    test('large text leaves room for fewer labels', () => {
        const { timeTicks } = createLayout({ dayIndices: [0, 270], fontScale: 2 });

        expect(timeTicks.map(({ date }) => date)).toEqual([
            '2026-03-01',
            '2026-06-01',
            '2026-09-01',
        ]);
    });

    test.each([
        [2, ['2026-01-10', '2026-01-12']],
        [28, ['2026-01-14', '2026-01-21', '2026-01-28', '2026-02-04']],
        [270, ['2026-02-01', '2026-04-01', '2026-06-01', '2026-08-01', '2026-10-01']],
        [1200, ['2027-01-01', '2028-01-01', '2029-01-01']],
    ])('the ticks of %d days are calendar dates', (dayCount, expectedDates) => {
        const { timeTicks } = createLayout({ dayIndices: [0, dayCount] });

        expect(timeTicks.map(({ date }) => date)).toEqual(expectedDates);
    });

    test('any span has at least two ticks, with room for their labels', () => {
        assert(
            property(
                integer({ min: 1, max: 5000 }),
                integer({ min: 268, max: 400 }),
                (dayCount, width) => {
                    const [firstTick, secondTick] = createLayout({
                        dayIndices: [0, dayCount],
                        width,
                    }).timeTicks;
                    expect(secondTick.x - firstTick.x).toBeGreaterThan(38);
                },
            ),
            { seed: 1, numRuns: 500 },
        );
    });
});

describe('value axis', () => {
    test('it fits the values and does not start at zero', () => {
        const layout = createLayout({ values: [80, 79.5, 79] });

        expect(getTickValues(layout)).toEqual([79, 79.2, 79.4, 79.6, 79.8, 80]);
    });

    test('equal values are a line across the middle', () => {
        const { points } = createLayout({ values: [80, 80, 80] });

        expect(points.map(({ y }) => y / PLOT_BOTTOM)).toEqual(Array(3).fill(expect.closeTo(0.5)));
    });

    test('no tick is finer than the displayed precision', () => {
        assert(
            property(array(integer({ min: 70, max: 80 }), { minLength: 2 }), (hundredths) => {
                const values = hundredths.map((value) => value / 100);
                for (const tickValue of getTickValues(
                    createLayout({ values, metric: 'waistToHip' }),
                )) {
                    expect(tickValue).toBe(Number(tickValue.toFixed(2)));
                }
            }),
            { seed: 1 },
        );
    });

    test('it extends to a baseline that is older than the range', () => {
        const layout = createLayout({ baselineValue: 83 });

        expect(getTickValues(layout)).toEqual([79, 80, 81, 82, 83]);
        expect(layout.baseline.position).toBe('inside');
    });

    test.each([
        [100, 'above'],
        [60, 'below'],
    ])(
        'a distant baseline of %d lies %s the axis and does not flatten the line',
        (baselineValue, expectedPosition) => {
            const layout = createLayout({ baselineValue });

            expect(layout.points).toEqual(createLayout({}).points);
            expect(layout.baseline.position).toBe(expectedPosition);
        },
    );
});

test('each of two scans that share one time can be selected', () => {
    const { points } = createLayout({ dayIndices: [0, 0] });

    expect(findNearestPoint(points, 0, 0).value).toBe(80);
    expect(findNearestPoint(points, 0, PLOT_BOTTOM).value).toBe(79);
});
