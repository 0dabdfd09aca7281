import { createWeightSchema, meshFileSchema, scanDateSchema } from './import-validation';

test.each([
    ['72.5', 'metric', 72.5],
    [' 72,5 KG ', 'metric', 72.5],
    ['160 lbs', 'imperial', 72.575],
    ['56', 'imperial', 25.401],
    ['661', 'imperial', 299.825],
] as const)('weight "%s" in %s units is %d kg', (text, units, expectedKg) => {
    expect(createWeightSchema(units).parse(text).weightKg).toBe(expectedKg);
});

test.each(['', '24.9', '300.1', '160 lb', '-70'])('metric weight "%s" is refused', (text) => {
    expect(() => createWeightSchema('metric').parse(text)).toThrow('in kilograms, from 25 to 300');
});

test('a file of exactly 100 MB with an upper-case extension is accepted', () => {
    const file = { uri: 'file:///picked', name: 'SCAN.1.GLB', sizeBytes: 100_000_000 };

    expect(meshFileSchema.parse(file)).toEqual(file);
});

test('a future date is refused', () => {
    jest.useFakeTimers({ now: new Date(2026, 5, 12, 23, 59) });

    expect(() => scanDateSchema.parse('2026-06-13')).toThrow('Choose today or an earlier date.');
});
