import { StyleSheet } from 'react-native-unistyles';

import { themes } from './tokens';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        dark: typeof themes.dark;
        light: typeof themes.light;
    }
}

StyleSheet.configure({ themes, settings: { initialTheme: 'dark' } });
