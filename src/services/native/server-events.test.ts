import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createServerEvents } from './server-events';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function watchEvents(getAccessToken = async () => 'access-1') {
    const socket = Object.assign(new EventEmitter(), { disconnect: jest.fn() });
    jest.mocked(io).mockReturnValue(socket);
    const listener = jest.fn();
    const serverEvents = createServerEvents('https://api.example.com');
    const unsubscribe = serverEvents.watchEvents(getAccessToken, listener);
    const [, options] = jest.mocked(io).mock.lastCall;
    return { socket, options, listener, unsubscribe };
}

test.each(['scan_changed', 'scanner_changed'])('passes %s to the listener', (eventName) => {
    const { socket, listener } = watchEvents();

    socket.emit(eventName);

    expect(listener.mock.calls).toEqual([[eventName]]);
});

test('a reconnection sends the current access token', async () => {
    const getAccessToken = jest
        .fn()
        .mockResolvedValueOnce('access-1')
        .mockResolvedValue('access-2');
    const { options } = watchEvents(getAccessToken);
    await new Promise(options.auth);

    expect(await new Promise(options.auth)).toEqual({ token: 'access-2' });
});

test('disconnects when there is no access token', async () => {
    const accessToken = Promise.reject(new Error('session expired'));
    const { socket, options } = watchEvents(() => accessToken);

    options.auth(jest.fn());
    await Promise.allSettled([accessToken]);

    expect(socket.disconnect).toHaveBeenCalledTimes(1);
});

test('unsubscribing disconnects', () => {
    const { socket, unsubscribe } = watchEvents();

    unsubscribe();

    expect(socket.disconnect).toHaveBeenCalledTimes(1);
});
