import { screen } from '@testing-library/react-native';

import { TEST_EMAIL } from '@test/factories';
import type { FakeMailComposer } from '@test/fakes/device';
import { fillField, getButton, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import type { TestAppOptions } from '@test/test-app';

const subject = 'Carpet';
const message = 'Can I scan on a carpet?\nIt is thin.';

async function renderFilledForm(
    mailComposer: Partial<FakeMailComposer>,
    mode?: TestAppOptions['mode'],
) {
    const app = await renderApp({
        url: '/more',
        mode,
        prepareApp: ({ services }) => Object.assign(services.mailComposer, mailComposer),
    });
    await pressButton('Contact us');
    await fillField('Subject', subject);
    await fillField('Message', message);
    return app;
}

test('leaving with typed text asks first', async () => {
    await renderFilledForm({});

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('with a mail app', () => {
    test('opens a prefilled email', async () => {
        const app = await renderFilledForm({ result: 'sent' });

        await pressButton('Continue in your mail app');

        expect(app.services.mailComposer.composedMails).toEqual([{ subject, body: message }]);
    });

    test('confirms a sent email', async () => {
        await renderFilledForm({ result: 'sent' });

        await pressButton('Continue in your mail app');

        expect(screen.getByRole('heading', { name: 'Message sent' })).toBeOnTheScreen();
    });

    test('needs no account and no connection', async () => {
        const app = await renderFilledForm({}, 'sample');
        await app.setOffline(true);

        await pressButton('Continue in your mail app');

        expect(app.services.mailComposer.composedMails).toHaveLength(1);
    });

    test.each(['cancelled', 'unknown'] as const)('the result %s keeps the text', async (result) => {
        await renderFilledForm({ result });

        await pressButton('Continue in your mail app');

        expect(screen.getByLabelText('Message')).toHaveDisplayValue(message);
    });

    test('the server takes the text when the mail app fails to open', async () => {
        const app = await renderFilledForm({
            composeSupportMail: () => Promise.reject(new Error('no activity handles mailto')),
        });

        await pressButton('Continue in your mail app');
        await pressButton('Send message');

        expect(app.api.supportMessages).toMatchObject([{ subject, message }]);
    });
});

describe('without a mail app', () => {
    test('sends through the server with the account’s address', async () => {
        const app = await renderFilledForm({ hasMailApp: false });

        await pressButton('Send message');

        expect(app.api.supportMessages).toEqual([{ email: TEST_EMAIL, subject, message }]);
    });

    test('Done returns to More', async () => {
        const app = await renderFilledForm({ hasMailApp: false });
        await pressButton('Send message');

        await pressButton('Done');

        expect(app.getPathname()).toBe('/more');
    });

    test('sample mode requires a reply address', async () => {
        await renderFilledForm({ hasMailApp: false }, 'sample');

        await pressButton('Send message');

        expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    });

    test.each([
        ['Write your message.', ' \n'],
        ['Use at most 5000 characters.', 'a'.repeat(5001)],
    ])('an invalid message shows “%s”', async (expectedText, invalidMessage) => {
        await renderFilledForm({ hasMailApp: false });

        await fillField('Message', invalidMessage);
        await pressButton('Send message');

        expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    });

    test('a failed request shows the error and keeps the text', async () => {
        const app = await renderFilledForm({ hasMailApp: false });
        app.api.failRequests('POST /support-messages', { status: 429, code: 'rate_limited' });

        await pressButton('Send message');

        expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
        expect(screen.getByLabelText('Message')).toHaveDisplayValue(message);
    });

    test('sending is disabled offline', async () => {
        const app = await renderFilledForm({ hasMailApp: false });

        await app.setOffline(true);

        expect(getButton('Send message')).toBeDisabled();
    });
});
