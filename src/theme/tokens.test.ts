import { themes } from './tokens';

test('a color that the light theme overrides has a string that no dark color has', () => {
    const darkValues = Object.values(themes.dark.colors);

    const collidingColors = Object.entries(themes.light.colors).filter(
        ([name, value]) => value !== themes.dark.colors[name] && darkValues.includes(value),
    );

    expect(collidingColors).toEqual([]);
});
