import './mocks/reanimated';

import { screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/services/context';

import { createTestApp, type TestAppOptions } from './test-app';

/** The real routes. A screen's module loads at its first render, which keeps test start-up short. */
function createLazyRoutes() {
    const loadModule = getMockContext('src/routes');
    return Object.fromEntries(
        loadModule.keys().map((fileName) => {
            function LazyScreen() {
                const { default: Screen } = loadModule(fileName);
                return <Screen />;
            }
            // Without the root's ErrorBoundary export, a rendering error fails the test.
            return [fileName.replace(/^\.\/|\.tsx$/g, ''), LazyScreen];
        }),
    );
}

/** Renders the whole app at url, and resolves once the launch's requests have settled. */
export async function renderApp({ url = '/', ...options }: TestAppOptions & { url?: string } = {}) {
    const app = await createTestApp(options);
    const routes = createLazyRoutes();

    function ServicesProvider({ children }: PropsWithChildren) {
        return <ServicesContext value={app.services}>{children}</ServicesContext>;
    }

    async function launchApp(initialUrl: string) {
        const renderResult = renderRouter(routes, { initialUrl, wrapper: ServicesProvider });
        await app.advanceTime(0);
        return renderResult;
    }

    async function relaunchApp({ url: relaunchUrl = '/' } = {}) {
        screen.unmount();
        await launchApp(relaunchUrl);
    }

    const { getPathname } = await launchApp(url);
    return { ...app, getPathname, relaunchApp };
}
