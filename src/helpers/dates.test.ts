import { getAgeYears } from './dates';

test.each([
    ['2008-06-12', '2026-06-11', 17],
    ['2008-06-12', '2026-06-12', 18],
    ['2008-02-29', '2026-02-28', 17],
    ['2008-02-29', '2026-03-01', 18],
])('the age for birth date %s on %s is %i', (birthDate, currentDate, expected) => {
    expect(getAgeYears(birthDate, currentDate)).toBe(expected);
});
