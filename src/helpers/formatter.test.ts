import { buildScan } from '@test/factories';
import conversions from '@test/fixtures/unit-conversions.json';

import { createFormatter } from './formatter';
import { convertToDisplayValue } from './units';

const METRIC_BY_UNIT_KIND = {
    mass: 'weight',
    length: 'waist',
    percent: 'bodyFat',
    ratio: 'waistToHip',
};
const formatter = createFormatter('metric', 'en-GB');

test.each(conversions)(
    '$kind $value in $units units reads $expected',
    ({ kind, units, value, expected }) => {
        const displayValue = convertToDisplayValue(value, kind, units);

        expect(formatter.formatValue(displayValue, METRIC_BY_UNIT_KIND[kind])).toBe(expected);
    },
);

test.each([
    [-0.04, '0.0'],
    [-3.3, '−3.3'],
    [1, '+1.0'],
])('a delta of %d kg reads %s', (delta, expected) => {
    expect(formatter.formatDelta(delta, 'weight')).toBe(expected);
});

test('a delta is the difference of the displayed values', () => {
    const delta = formatter.getDelta(
        buildScan({ weightKg: 70.04 }),
        buildScan({ weightKg: 70.06 }),
        'weight',
    );

    expect(delta).toBe(0.1);
});

test.each([
    ['en-GB', '12 June 1990'],
    ['en-US', 'June 12, 1990'],
])('a date in %s reads %s', (languageTag, expected) => {
    expect(createFormatter('metric', languageTag).formatDate('1990-06-12', 'long')).toBe(expected);
});

test('a time follows the clock format of the region', () => {
    expect(createFormatter('metric', 'en-US').formatTime('20:30')).toMatch(/^8:30\sPM$/);
});
