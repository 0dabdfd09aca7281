import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';

import { FormatterProvider } from '@/hooks/use-formatter';
import { ServicesContext } from '@/services/context';
import { SessionProvider } from '@/session/provider';

import { createTestApp, type TestAppOptions } from './test-app';

/** Renders element inside the session's providers, without the routes. */
export async function renderWithSession(element: ReactNode, options: TestAppOptions = {}) {
    const app = await createTestApp(options);

    async function launchApp() {
        render(
            <ServicesContext value={app.services}>
                <SessionProvider renderError={() => null}>
                    <FormatterProvider>
                        <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
                    </FormatterProvider>
                </SessionProvider>
            </ServicesContext>,
        );
        await app.advanceTime(0);
    }

    async function relaunchApp() {
        screen.unmount();
        await launchApp();
    }

    await launchApp();
    return { ...app, relaunchApp };
}

/** result.current is the value of useHook in the last render, and survives a relaunch. */
export async function renderSessionHook<Value>(useHook: () => Value, options?: TestAppOptions) {
    const values: Value[] = [];

    function HookRunner() {
        const value = useHook();
        useEffect(() => void values.push(value));
        return null;
    }

    const app = await renderWithSession(<HookRunner />, options);
    const result = {
        /** The value of each render, oldest first. */
        values,
        get current() {
            return values[values.length - 1];
        },
    };
    return { ...app, result };
}
