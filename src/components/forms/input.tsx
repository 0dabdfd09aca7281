import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

import { InputBox } from './input-box';

const styles = StyleSheet.create((theme) => ({
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        paddingLeft: theme.space(3.5),
        paddingVertical: theme.space(3),
        color: theme.colors.text,
        fontFamily: theme.fonts.regular,
        fontSize: theme.typography.body.fontSize,
        // InputBox draws the focus indicator.
        outlineWidth: 0,
        outlineStyle: 'solid',
        variants: {
            hasSuffix: {
                true: { paddingRight: theme.space(1) },
                false: { paddingRight: theme.space(2.5) },
            },
            isMultiline: {
                true: { minHeight: theme.space(30), textAlignVertical: 'top' },
                false: {},
            },
        },
    },
    unit: { paddingRight: theme.space(2.5) },
}));

export interface InputProps extends Omit<TextInputProps, 'style'> {
    ref?: Ref<TextInput>;
    label: string;
    isInvalid?: boolean;
    unit?: string;
    trailing?: ReactNode;
}

/** A text input with no form binding. label is for screen readers; FieldFrame shows one. */
export function Input({
    label,
    isInvalid = false,
    unit,
    trailing,
    onFocus,
    onBlur,
    ...props
}: InputProps): ReactNode {
    const { theme, rt: runtime } = useUnistyles();
    const [isFocused, setIsFocused] = useState(false);
    styles.useVariants({
        hasSuffix: unit !== undefined || trailing !== undefined,
        isMultiline: props.multiline ?? false,
    });
    return (
        <InputBox isFocused={isFocused} isInvalid={isInvalid}>
            <TextInput
                aria-label={label}
                keyboardAppearance={runtime.themeName}
                maxFontSizeMultiplier={2}
                placeholderTextColor={theme.colors.secondaryText}
                cursorColor={theme.colors.accentText}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={styles.input}
                {...props}
            />
            {unit !== undefined && (
                <Text color="secondaryText" style={styles.unit}>
                    {unit}
                </Text>
            )}
            {trailing}
        </InputBox>
    );
}
