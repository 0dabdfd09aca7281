import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

/** Presses Next until the last step and returns each step's title. */
async function readAllSteps() {
    const titles = [screen.getByRole('heading').props.children];
    while (screen.queryByRole('button', { name: 'Next' })) {
        await pressButton('Next');
        titles.push(screen.getByRole('heading').props.children);
    }
    return titles;
}

test('covers pose, clothing, lighting and process', async () => {
    await renderApp({ url: '/tutorial', mode: 'sample' });

    expect(await readAllSteps()).toEqual([
        'Stand like a letter A',
        'Wear something tight',
        'Keep the light even',
        'Hold still for one turn',
    ]);
});

test.each([
    ['/tutorial?next=scan', 'Take your first scan', '/scan/new'],
    ['/tutorial', 'Done', '/'],
])('%s ends with "%s", which opens %s', async (url, buttonName, expectedPathname) => {
    await renderApp({ url });
    await readAllSteps();

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
});

test('the focus moves to the title of the next step', async () => {
    const app = await renderApp({ url: '/tutorial' });

    await pressButton('Next');

    expect(app.services.screenReader.focusedName).toBe('Wear something tight');
});
