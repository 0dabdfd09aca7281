import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect } from 'react';

import { TabBar } from '@/components/layout/tab-bar';
import { useSampleMode, useSetupPrompt } from '@/session/hooks';

export function TabsLayout(): ReactNode {
    const { sample } = useSampleMode();
    const { isSetupPending, clearSetupPrompt } = useSetupPrompt();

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
            screenOptions={{ headerShown: false }}
        />
    );
}
