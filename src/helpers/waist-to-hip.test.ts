import { getWaistToHipRange } from './waist-to-hip';

test.each([
    ['female', 0.8, 'healthy'],
    ['female', 0.81, 'moderate'],
    ['female', 0.85, 'moderate'],
    ['female', 0.86, 'high'],
    ['male', 0.9, 'healthy'],
    ['male', 0.91, 'moderate'],
    ['male', 0.99, 'moderate'],
    ['male', 1, 'high'],
] as const)('a %s ratio of %d is %s', (sex, ratio, expectedRange) => {
    expect(getWaistToHipRange(ratio, sex)).toBe(expectedRange);
});
