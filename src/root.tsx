import '@/theme';
import '@/locale';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/services';

const routeModules = require.context('./routes');

/** Starts the app on the services that an entry point supplies. */
export function registerApp(services: Services): void {
    function App(): ReactNode {
        return (
            <ServicesContext value={services}>
                <ExpoRoot context={routeModules} />
            </ServicesContext>
        );
    }

    void preventAutoHideAsync();
    registerRootComponent(App);
}
