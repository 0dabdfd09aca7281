import { screen } from '@testing-library/react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { pressControl } from '@test/interactions';
import { renderApp } from '@test/render-app';

const url = '/settings/appearance';

test('a first launch is dark', async () => {
    await renderApp({ url });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('choosing Light switches the theme', async () => {
    const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');
    await renderApp({ url });

    await pressControl('radio', 'Light');

    expect(setTheme).toHaveBeenLastCalledWith('light');
});

test('the choice persists across a relaunch', async () => {
    const app = await renderApp({ url });

    await pressControl('radio', 'System');
    await app.relaunchApp({ url });

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

test.each([
    ['Light', 'light'],
    ['System', 'unspecified'],
])('choosing %s sets the color scheme of system dialogs to %s', async (name, expectedScheme) => {
    const { services } = await renderApp({ url });

    await pressControl('radio', name);

    expect(services.device.colorScheme).toBe(expectedScheme);
});
