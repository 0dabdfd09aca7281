import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOffline, useSessionMode } from '@/session/hooks';

import { AppearanceProvider } from './appearance-provider';

/** From iOS 26, a rightward drag anywhere goes back by default, also one that rotates the model. */
const VIEWER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Routes that are not listed here, such as the samples and the tutorial, open in every mode. */
export function RootStack(): ReactNode {
    const { t } = useTranslation();
    const sessionMode = useSessionMode();
    const animation = useReducedMotion() ? 'fade' : 'default';
    useEffect(hideSplashScreen, []);
    // Every mounted screen has its own StatusBanner, which would repeat the announcement.
    useAnnouncement(useIsOffline() ? t('offlineAnnouncement') : undefined);
    return (
        <AppearanceProvider>
            <Stack screenOptions={{ headerShown: false, animation }}>
                <Stack.Protected guard={sessionMode !== 'signedOut'}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Screen name="scan/[scanId]/index" options={VIEWER_SCREEN_OPTIONS} />
                    <Stack.Screen name="settings/units" />
                </Stack.Protected>
                <Stack.Protected guard={sessionMode === 'account'}>
                    <Stack.Screen name="setup" />
                    <Stack.Screen name="scan/new" />
                    <Stack.Screen name="scan/import" />
                    <Stack.Screen name="scan/[scanId]/progress" />
                    <Stack.Screen name="scan/[scanId]/correction" />
                    <Stack.Screen name="settings/account" />
                    <Stack.Screen name="settings/profile" />
                    <Stack.Screen name="settings/password" />
                    <Stack.Screen name="settings/delete-account" />
                    <Stack.Screen name="settings/scanner" />
                </Stack.Protected>
                <Stack.Protected guard={sessionMode === 'signedOut'}>
                    <Stack.Screen name="welcome" />
                    <Stack.Screen name="sign-up" />
                    <Stack.Screen name="log-in" />
                    <Stack.Screen name="reset-password" />
                </Stack.Protected>
            </Stack>
        </AppearanceProvider>
    );
}
