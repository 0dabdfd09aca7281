import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderSetup, submitWifi } from '@test/render-setup';

async function completeSetup() {
    const app = await renderSetup('/setup');
    for (const buttonName of ['Next', 'Next', 'Next', /Statura 0001/]) {
        await pressButton(buttonName);
    }
    await submitWifi();
    return app;
}

test('a completed setup leads to the first-scan tutorial', async () => {
    await completeSetup();

    await pressButton('Learn how to scan');

    expect(screen).toHavePathnameWithParams('/tutorial?next=scan');
});

test('a completed setup starts from the first step next time', async () => {
    const app = await completeSetup();

    await app.relaunchApp({ url: '/setup' });

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

test('Back returns to the previous step', async () => {
    await renderSetup('/setup');
    await pressButton('Next');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Unbox your scanner' })).toBeOnTheScreen();
});

test('skipping opens the Scans tab', async () => {
    await renderSetup('/setup');

    await pressButton('Skip setup for now');

    expect(screen).toHavePathname('/');
});

test('a skipped setup resumes at its step after a relaunch', async () => {
    const app = await renderSetup('/setup');
    await pressButton('Next');
    await pressButton('Skip setup for now');

    await app.relaunchApp({ url: '/setup' });

    expect(screen.getByRole('heading', { name: 'Find a flat spot' })).toBeOnTheScreen();
});

test('the first step offers an import', async () => {
    await renderSetup('/setup');

    await pressButton('No scanner? Import a scan');

    expect(screen).toHavePathname('/scan/import');
});
