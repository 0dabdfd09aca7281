import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

test('the pair step does not use Bluetooth', async () => {
    const app = await renderApp({ url: '/setup-guide', mode: 'sample' });

    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Pair your scanner' })).toBeOnTheScreen();
    expect(app.services.scannerLink.isScanning).toBe(false);
});

test.each([
    ['metric', 'Platform 2 m from the wall'],
    ['imperial', 'Platform 6½ ft from the wall'],
] as const)('gives the wall distance in %s units', async (units, expectedText) => {
    await renderApp({ url: '/setup-guide', user: { units } });

    await pressButton('Next');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
