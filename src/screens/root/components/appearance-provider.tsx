import { NavigationBar as SystemNavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { useServices } from '@/services/context';
import { usePreferences } from '@/session/preferences';
import { themes } from '@/theme/tokens';

/** Applies the Appearance setting to the style sheets, the navigator and the system's UI. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
    const { device } = useServices();
    const { appearance } = usePreferences();
    const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
    const themeName = appearance === 'system' ? systemThemeName : appearance;
    const background = themes[themeName].colors.screen;
    const barContentStyle = themeName === 'dark' ? 'light' : 'dark';

    useLayoutEffect(() => {
        device.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }, [device, appearance]);

    useLayoutEffect(() => {
        UnistylesRuntime.setTheme(themeName);
        UnistylesRuntime.setRootViewBackgroundColor(background);
    }, [themeName, background]);

    const navigationTheme = useMemo(() => {
        const baseTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
        return { ...baseTheme, colors: { ...baseTheme.colors, background } };
    }, [themeName, background]);

    return (
        <ThemeProvider value={navigationTheme}>
            <StatusBar style={barContentStyle} />
            <SystemNavigationBar style={barContentStyle} />
            {children}
        </ThemeProvider>
    );
}
