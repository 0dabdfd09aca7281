import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect, useState } from 'react';

import { TabBar } from '@/components/layout/tab-bar';
import { useSampleMode, useSetupPrompt } from '@/session/hooks';

import { TabContent } from './components/tab-content';

/** Lets the first tab show its images before the other tabs mount. */
const PRELOAD_DELAY_MS = 300;

export function TabsLayout(): ReactNode {
    const { sample } = useSampleMode();
    const { isSetupPending, clearSetupPrompt } = useSetupPrompt();
    const [isPreloading, setIsPreloading] = useState(false);

    useEffect(() => {
        const timeoutId = setTimeout(() => setIsPreloading(true), PRELOAD_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    useEffect(() => {
        if (isSetupPending) {
            clearSetupPrompt();
            router.navigate('/setup');
        }
    }, [isSetupPending, clearSetupPrompt]);

    // The key discards one person's filters and selections before the tabs show another's scans.
    return (
        <Tabs
            key={sample?.id}
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={({ children }) => <TabContent>{children}</TabContent>}
            screenOptions={{ headerShown: false, lazy: !isPreloading }}
        />
    );
}
