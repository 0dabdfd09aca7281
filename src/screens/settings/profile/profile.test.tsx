import { screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { fillField, getButton, pressButton, pressControl, selectDate } from '@test/interactions';
import { renderApp } from '@test/render-app';
import type { TestAppOptions } from '@test/test-app';

async function renderProfile(options: TestAppOptions = {}) {
    const app = await renderApp({ url: '/settings/account', scans: [buildScan()], ...options });
    await pressButton('Edit profile');
    return { ...app, getPatches: () => app.api.getRequestBodies('PATCH /me') };
}

test('a saved name shows on Account', async () => {
    const app = await renderProfile();

    await fillField('Name', ' Alex Lind ');
    await pressButton('Save');

    expect(app.getPathname()).toBe('/settings/account');
    expect(screen.getByText('Alex Lind')).toBeOnTheScreen();
});

test('editing only the name in imperial units keeps 172.5 cm', async () => {
    const app = await renderProfile({ user: { heightCm: 172.5, units: 'imperial' } });

    await fillField('Name', 'Alex Lind');
    await pressButton('Save');

    expect(app.getPatches()).toEqual([{ name: 'Alex Lind' }]);
    expect(app.account.user.heightCm).toBe(172.5);
});

test('retyping the displayed inches sends no request', async () => {
    const app = await renderProfile({ user: { heightCm: 172.5, units: 'imperial' } });

    await fillField('Height, inches', '');
    await fillField('Height, inches', '8');
    await pressButton('Save');

    expect(app.getPathname()).toBe('/settings/account');
    expect(app.getPatches()).toEqual([]);
});

test('saving keeps a field that another phone changed meanwhile', async () => {
    const app = await renderProfile();
    app.account.user.heightCm = 170;
    await app.advanceTime(61_000);
    await app.enterForeground();

    await fillField('Name', 'Alex Lind');
    await pressButton('Save');

    expect(app.account.user).toMatchObject({ name: 'Alex Lind', heightCm: 170 });
});

test.each([
    [{ heightCm: 172.5 }, () => fillField('Height', '172,5')],
    [{ sex: 'male' }, () => pressControl('radio', 'Male')],
    [{ birthDate: '1985-02-03' }, () => selectDate('Birth date', '1985-02-03')],
])('the correction %j is sent after confirmation', async (expectedPatch, editField) => {
    const app = await renderProfile();

    await editField();
    await pressButton('Save');
    await pressButton('Save and recalculate');

    expect(app.getPatches()).toEqual([expectedPatch]);
});

test('a cancelled correction sends nothing', async () => {
    const app = await renderProfile();

    await fillField('Height', '175');
    await pressButton('Save');
    await pressButton('Cancel');

    expect(app.getPatches()).toEqual([]);
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('175');
});

test('a correction needs no confirmation without scans', async () => {
    const app = await renderProfile({ scans: [] });

    await fillField('Height', '175');
    await pressButton('Save');

    expect(app.account.user.heightCm).toBe(175);
});

test('an invalid height shows its error in place of the confirmation', async () => {
    await renderProfile();

    await fillField('Height', '17');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 120 to 230/);
    expect(screen.queryByText('Recalculate past scans?')).toBeNull();
});

test('a failed save shows the error and keeps the input', async () => {
    const app = await renderProfile();
    app.api.failRequests('PATCH /me', { status: 500, code: 'internal_error' });

    await fillField('Height', '175');
    await pressButton('Save');
    await pressButton('Save and recalculate');

    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on our side/);
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('175');
});

test('a second press during a save does nothing', async () => {
    const app = await renderProfile();
    app.api.holdResponses('PATCH /me');

    await fillField('Name', 'Alex Lind');
    await pressButton('Save');
    await pressButton('Save');

    expect(app.getPatches()).toHaveLength(1);
});

test('leaving with unsaved changes asks first', async () => {
    await renderProfile();

    await fillField('Name', 'Alex Lind');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving is disabled offline', async () => {
    const app = await renderProfile();

    await app.setOffline(true);

    expect(getButton('Save')).toBeDisabled();
});
