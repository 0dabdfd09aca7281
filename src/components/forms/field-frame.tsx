import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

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
    useAnnouncement(errorMessage);
    return (
        <View style={styles.field}>
            <Text variant="captionStrong" style={styles.text}>
                {label}
            </Text>
            {children}
            {errorMessage !== undefined && (
                <Text role="alert" variant="caption" color="dangerText" style={styles.text}>
                    {errorMessage}
                </Text>
            )}
            {errorMessage === undefined && hint !== undefined && (
                <Text variant="caption" color="secondaryText" style={styles.text}>
                    {hint}
                </Text>
            )}
        </View>
    );
}
