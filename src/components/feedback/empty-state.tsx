import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    container: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: theme.space(5),
        paddingHorizontal: theme.space(4),
    },
    illustration: { alignItems: 'center' },
    group: { gap: theme.space(2) },
}));

interface EmptyStateProps extends PropsWithChildren {
    illustration: ReactNode;
    title: string;
    message: string;
}

/** Fills the free space with an illustration and a message. children are the next actions. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.illustration}>
                {illustration}
            </View>
            <View style={styles.group}>
                <Text role="heading" variant="heading" isCentered>
                    {title}
                </Text>
                <Text color="secondaryText" isCentered>
                    {message}
                </Text>
            </View>
            <View style={styles.group}>{children}</View>
        </View>
    );
}
