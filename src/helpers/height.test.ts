import { createHeightInput, formatHeight, updateHeightInput } from './height';

test('inches that round to twelve carry into feet', () => {
    expect(formatHeight(182.5, 'imperial')).toBe('6 ft 0 in');
});

test('showing a height in feet and inches keeps its centimeters', () => {
    expect(createHeightInput(172.5, 'imperial').heightCm).toBe(172.5);
});

test.each([
    { feet: '5', inches: '10', expected: 177.8 },
    { feet: '6', inches: '', expected: 182.9 },
    { feet: '', inches: '70', expected: 177.8 },
    { feet: '5', inches: '7,5', expected: 171.5 },
    { feet: '5.10', inches: '', expected: null },
])('"$feet" ft "$inches" in parses to $expected', ({ feet, inches, expected }) => {
    const input = updateHeightInput(createHeightInput(null, 'imperial'), 'feet', feet);

    expect(updateHeightInput(input, 'inches', inches).heightCm).toBe(expected);
});
