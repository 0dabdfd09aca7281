import { parseDecimal, roundHalfUp } from './numbers';

test('roundHalfUp rounds a decimal half that binary stores just below it', () => {
    expect(roundHalfUp(1.005, 2)).toBe(1.01);
});

test('roundHalfUp rounds a negative half away from zero', () => {
    expect(roundHalfUp(-0.25, 1)).toBe(-0.3);
});

test.each(['172.5', '172,5', ' 172.5 ', '172.5cm', '172,5 CM', '１７２．５', '172.5\u00a0cm'])(
    'parseDecimal reads %j as 172.5',
    (text) => {
        expect(parseDecimal(text, 'cm')).toBe(172.5);
    },
);

test.each(['', 'cm', '-172', '1e2', '0x10', 'Infinity', '1,172.5', '17 2', '68 in'])(
    'parseDecimal rejects %j',
    (text) => {
        expect(parseDecimal(text, 'cm')).toBeNull();
    },
);
