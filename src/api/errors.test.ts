import { ApiError, getErrorMessage, getFieldErrorMessages } from './errors';

test('an error code is shown in the user’s words', () => {
    const error = new ApiError('note_too_long', 'note has 2013 characters; maximum is 2000', 422);

    expect(getErrorMessage(error)).toBe('Your note is too long.');
});

test.each([
    ['an unknown code', new ApiError('code_of_a_newer_server', 'details', 409)],
    ['an error of another class', new TypeError('details')],
])('%s has the general message', (_name, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
});

test('each rejected field has its own message', () => {
    const fieldErrors = { email: 'invalid_email', password: 'password_too_short' };
    const error = new ApiError('validation_failed', 'details', 422, fieldErrors);

    expect(getFieldErrorMessages(error)).toEqual({
        email: 'Enter a valid email address.',
        password: 'Use at least 8 characters.',
    });
});
