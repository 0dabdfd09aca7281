import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

import { FieldError } from './field-error';

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.space(1.5), marginBottom: theme.space(1) },
    text: { paddingHorizontal: theme.space(1) },
}));

interface FieldFrameProps extends PropsWithChildren {
    label: string;
    hint?: string;
    errorMessage?: string;
}

/** A label above a control, and the control's error or hint below it. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactNode {
    return (
        <View style={styles.field}>
            <Text variant="captionStrong" style={styles.text}>
                {label}
            </Text>
            {children}
            {errorMessage !== undefined && <FieldError message={errorMessage} />}
            {errorMessage === undefined && hint !== undefined && (
                <Text variant="caption" color="secondaryText" style={styles.text}>
                    {hint}
                </Text>
            )}
        </View>
    );
}
