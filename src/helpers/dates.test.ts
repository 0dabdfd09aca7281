import { getAgeYears, getCaptureInstant } from './dates';

test.each([
    ['2008-06-12', '2026-06-11', 17],
    ['2008-06-12', '2026-06-12', 18],
    ['2008-02-29', '2026-02-28', 17],
    ['2008-02-29', '2026-03-01', 18],
])('the age for birth date %s on %s is %i', (birthDate, currentDate, expected) => {
    expect(getAgeYears(birthDate, currentDate)).toBe(expected);
});

test.each([
    ['today is the current time, never a future noon', '2026-06-12', new Date(2026, 5, 12, 6, 15)],
    ['an earlier date is its local noon', '2026-03-01', new Date(2026, 2, 1, 12)],
])('the capture instant of %s', (_name, localDate, expectedDate) => {
    jest.useFakeTimers({ now: new Date(2026, 5, 12, 6, 15) });

    expect(getCaptureInstant(localDate)).toBe(expectedDate.toISOString());
});
