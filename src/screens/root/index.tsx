import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetUnderlay } from '@/components/overlays/sheet-underlay';
import { FormatterProvider } from '@/hooks/use-formatter';
import { SessionProvider } from '@/session/provider';
import { FONT_ASSETS } from '@/theme/font-assets';

import { DroppedEditSheet } from './components/dropped-edit-sheet';
import { RootStack } from './components/root-stack';
import { FatalErrorScreen } from './fatal-error';

/** Assembles the providers. The splash screen stays up until the fonts and session have loaded. */
export function RootLayout(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    if (fontError) {
        throw fontError;
    }
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <SessionProvider renderError={(retry) => <FatalErrorScreen retry={retry} />}>
                    <FormatterProvider>
                        <BottomSheetModalProvider>
                            <SheetUnderlay>{areFontsLoaded && <RootStack />}</SheetUnderlay>
                            <DroppedEditSheet />
                        </BottomSheetModalProvider>
                    </FormatterProvider>
                </SessionProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
