import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { usePreferences } from '@/session/preferences';
import { themes } from '@/theme/tokens';

/** Applies the Appearance setting to the style sheets, the navigator and the status bar. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
    const { appearance } = usePreferences();
    const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
    const themeName = appearance === 'system' ? systemThemeName : appearance;
    const background = themes[themeName].colors.screen;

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
            <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
            {children}
        </ThemeProvider>
    );
}
