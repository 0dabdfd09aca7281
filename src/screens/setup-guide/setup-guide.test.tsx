import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';

function pressNext() {
    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
}

test('the pair step does not use Bluetooth', async () => {
    const app = await renderApp({ url: '/setup-guide', mode: 'sample' });

    pressNext();
    pressNext();
    pressNext();

    expect(screen.getByRole('heading', { name: 'Pair your scanner' })).toBeOnTheScreen();
    expect(app.services.scannerLink.isScanning).toBe(false);
});

test.each([
    ['metric', 'Platform 2 m from the wall'],
    ['imperial', 'Platform 6½ ft from the wall'],
] as const)('gives the wall distance in %s units', async (units, expectedText) => {
    await renderApp({ url: '/setup-guide', user: { units } });

    pressNext();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
