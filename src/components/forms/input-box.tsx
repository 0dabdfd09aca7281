import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: theme.size.button,
        paddingRight: theme.space(1),
        borderWidth: 2,
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.card,
        variants: {
            state: {
                idle: { borderColor: theme.colors.control },
                focused: { borderColor: theme.colors.accentText },
                invalid: { borderColor: theme.colors.dangerText },
            },
        },
    },
}));

interface InputBoxProps extends PropsWithChildren {
    isFocused: boolean;
    isInvalid: boolean;
}

export function InputBox({ isFocused, isInvalid, children }: InputBoxProps): ReactNode {
    const validState = isFocused ? 'focused' : 'idle';
    styles.useVariants({ state: isInvalid ? 'invalid' : validState });
    return <View style={styles.box}>{children}</View>;
}
