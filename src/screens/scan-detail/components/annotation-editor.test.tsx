import { fireEvent, screen } from '@testing-library/react-native';

import { buildScan } from '@test/factories';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { renderScanDetail, SCAN_ID } from '@test/render-scan';

const SAVE_DELAY_MS = 1000;

async function submitTag(tag: string) {
    await fillField('New tag', tag);
    fireEvent(screen.getByLabelText('New tag'), 'submitEditing');
}

describe('note', () => {
    test('is saved without a button', async () => {
        const app = await renderScanDetail();

        await fillField('Notes', 'Slept well');
        await app.advanceTime(SAVE_DELAY_MS);

        expect(app.api.getScan(SCAN_ID).note).toBe('Slept well');
    });

    test('counts an emoji as one character', async () => {
        const app = await renderScanDetail();

        await fillField('Notes', '💪'.repeat(2000));
        await app.advanceTime(SAVE_DELAY_MS);

        expect(screen.getByText('2000 / 2000')).toBeOnTheScreen();
        expect(app.api.getScan(SCAN_ID).note).toBe('💪'.repeat(2000));
    });

    test('over the limit stays whole in the field and is not sent', async () => {
        const app = await renderScanDetail({ note: 'Saved' });

        await fillField('Notes', 'a'.repeat(2013));
        await app.advanceTime(SAVE_DELAY_MS);

        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('a'.repeat(2013));
        expect(screen.getByRole('alert')).toHaveTextContent(/too long to save/);
        expect(app.api.getScan(SCAN_ID).note).toBe('Saved');
    });

    test('is saved once shortened to the limit', async () => {
        const app = await renderScanDetail();

        await fillField('Notes', 'a'.repeat(2001));
        await fillField('Notes', 'a'.repeat(2000));
        await app.advanceTime(SAVE_DELAY_MS);

        expect(app.api.getScan(SCAN_ID).note).toHaveLength(2000);
    });

    test('over the limit asks before the screen is left', async () => {
        await renderApp({ scans: [buildScan()] });
        await pressButton(/body fat/);
        await fillField('Notes', 'a'.repeat(2001));

        await pressButton('Back');

        expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
    });

    test('is pending offline, until the reconnection', async () => {
        const app = await renderScanDetail();
        await app.setOffline(true);

        await fillField('Notes', 'On the train');
        await app.advanceTime(SAVE_DELAY_MS);
        expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
        await app.setOffline(false);

        expect(screen.queryByText(/Waiting to sync|Saving…/)).toBeNull();
    });
});

describe('tag', () => {
    test('is trimmed and saved', async () => {
        const app = await renderScanDetail({ tags: ['fasted'] });

        await submitTag('  leg day ');
        await app.advanceTime(SAVE_DELAY_MS);

        expect(app.api.getScan(SCAN_ID).tags).toEqual(['fasted', 'leg day']);
    });

    test('is removed from a scan with no note', async () => {
        const app = await renderScanDetail({ tags: ['fasted', 'gym'] });

        await pressButton('Remove tag fasted');
        await app.advanceTime(SAVE_DELAY_MS);

        expect(app.api.getScan(SCAN_ID).tags).toEqual(['gym']);
    });

    test('can have 30 emoji', async () => {
        await renderScanDetail();

        await submitTag('💪'.repeat(30));

        expect(screen.getByText('1 / 10')).toBeOnTheScreen();
    });

    test('of only spaces is ignored', async () => {
        await renderScanDetail();

        await submitTag('   ');

        expect(screen.getByText('0 / 10')).toBeOnTheScreen();
    });

    test.each([
        ['FASTED', 'This scan already has that tag.'],
        ['a'.repeat(31), 'Use at most 30 characters.'],
    ])('"%s" is refused and stays in the field', async (tag, expectedMessage) => {
        await renderScanDetail({ tags: ['fasted'] });

        await submitTag(tag);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
        expect(screen.getByLabelText('New tag')).toHaveDisplayValue(tag);
    });

    test('cannot be added to a scan with ten', async () => {
        await renderScanDetail({ tags: [...'abcdefghij'] });

        expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
        expect(screen.queryByLabelText('New tag')).toBeNull();
    });
});

describe('tag suggestions', () => {
    const scans = [buildScan({ tags: ['holiday', 'gym'] }), buildScan({ tags: ['gym', 'fasted'] })];

    function getSuggestions() {
        return screen
            .getAllByLabelText(/^Add suggested tag/)
            .map((chip) => chip.props.accessibilityLabel);
    }

    test('are the other tags, most used first', async () => {
        await renderScanDetail({ tags: ['Fasted'] }, { scans });

        expect(getSuggestions()).toEqual(['Add suggested tag gym', 'Add suggested tag holiday']);
    });

    test('match the typed text', async () => {
        await renderScanDetail({}, { scans });

        await fillField('New tag', 'Hol');

        expect(getSuggestions()).toEqual(['Add suggested tag holiday']);
    });

    test('are added with one press', async () => {
        await renderScanDetail({}, { scans });

        await pressButton('Add suggested tag gym');

        expect(screen.getByLabelText('Remove tag gym')).toBeOnTheScreen();
    });
});
