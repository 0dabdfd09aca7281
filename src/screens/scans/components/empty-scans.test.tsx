import { screen } from '@testing-library/react-native';

import { getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

test.each([
    ['Start first scan', '/scan/new'],
    ['Import a scan', '/scan/import'],
    ['Explore samples', '/samples'],
])('"%s" opens %s', async (buttonName, expectedPathname) => {
    const app = await renderApp();
    expect(screen.getByRole('heading', { name: 'No scans yet' })).toBeOnTheScreen();

    await pressButton(buttonName);

    expect(app.getPathname()).toBe(expectedPathname);
});

test('the first scan cannot start offline', async () => {
    const app = await renderApp();

    await app.setOffline(true);

    expect(getButton('Start first scan')).toBeDisabled();
});

describe('after a skipped setup', () => {
    async function skipSetup() {
        const app = await renderApp({ url: '/setup' });
        await app.relaunchApp();
        return app;
    }

    test('the reminder resumes it', async () => {
        const app = await skipSetup();

        await pressButton(/Finish scanner setup/);

        expect(app.getPathname()).toBe('/setup');
    });

    test('a dismissed reminder stays dismissed', async () => {
        const app = await skipSetup();

        await pressButton('Dismiss setup reminder');
        await app.relaunchApp();

        expect(screen.queryByText('Finish scanner setup')).toBeNull();
    });
});
