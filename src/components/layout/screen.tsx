import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { StatusBanner } from '@/components/feedback/status-banner';

/** Keeps a focused field's hint or error visible above the keyboard. */
const KEYBOARD_OFFSET = 56;
const SCROLL_CONTAINER_STYLE = { flexGrow: 1 };

const styles = StyleSheet.create((theme, runtime) => ({
    screen: {
        flex: 1,
        paddingTop: runtime.insets.top,
        backgroundColor: theme.colors.screen,
        variants: { isTab: { true: {}, false: { paddingBottom: runtime.insets.bottom } } },
    },
    body: {
        flexGrow: 1,
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingBottom: theme.space(4),
    },
    footer: {
        gap: theme.space(2),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(2),
        paddingBottom: theme.space(4),
    },
}));

interface ScreenProps extends PropsWithChildren {
    /** A tab leaves the bottom safe area to the tab bar. */
    isTab?: boolean;
}

/** The root of a screen: background, safe areas and the status banner. */
export function Screen({ isTab = false, children }: ScreenProps): ReactNode {
    styles.useVariants({ isTab });
    return (
        <View style={styles.screen}>
            <StatusBanner />
            {children}
        </View>
    );
}

/** The scrolling part of a screen, with its margins. It keeps a focused field above the keyboard. */
export function ScreenBody({ children }: PropsWithChildren): ReactNode {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            contentContainerStyle={SCROLL_CONTAINER_STYLE}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
        >
            <View style={styles.body}>{children}</View>
        </KeyboardAwareScrollView>
    );
}

/** Actions pinned below the body. A form's submit button belongs in the body instead. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
    return <View style={styles.footer}>{children}</View>;
}
