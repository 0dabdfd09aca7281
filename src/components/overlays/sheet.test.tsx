import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function openLogOutSheet() {
    const app = await renderApp({ url: '/more' });
    await pressButton('Log out');
    return app;
}

test('an open sheet hides the screen from screen readers', async () => {
    await openLogOutSheet();

    expect(screen.queryByRole('heading', { name: 'More' })).toBeNull();
});

test('closing the sheet exposes the screen again', async () => {
    await openLogOutSheet();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

test('opening a sheet moves the focus to its title', async () => {
    const app = await openLogOutSheet();

    expect(app.services.screenReader.focusedName).toBe('Log out?');
});

test('closing a sheet returns the focus to the control that opened it', async () => {
    const app = await openLogOutSheet();

    await pressButton('Close');

    expect(app.services.screenReader.focusedName).toBe('Log out');
});
