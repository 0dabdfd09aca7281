import { io } from 'socket.io-client';

import type { ServerEventName, ServerEvents } from '../services';

const EVENT_NAMES: ServerEventName[] = ['scan_changed', 'scanner_changed'];

export function createServerEvents(apiUrl: string): ServerEvents {
    return {
        watchEvents(getAccessToken, listener) {
            const socket = io(apiUrl, {
                transports: ['websocket'],
                forceNew: true,
                auth: (sendAuth) => {
                    // Without a token the socket closes; polling still delivers every change.
                    getAccessToken().then(
                        (token) => sendAuth({ token }),
                        () => socket.disconnect(),
                    );
                },
            });
            for (const eventName of EVENT_NAMES) {
                socket.on(eventName, () => listener(eventName));
            }
            return () => void socket.disconnect();
        },
    };
}
