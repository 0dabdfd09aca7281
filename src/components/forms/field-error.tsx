import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const styles = StyleSheet.create((theme) => ({
    text: { paddingHorizontal: theme.space(1) },
}));

/** The error below a control. A screen reader announces it. */
export function FieldError({ message }: { message: string }): ReactNode {
    useAnnouncement(message);
    return (
        <Text role="alert" variant="caption" color="dangerText" style={styles.text}>
            {message}
        </Text>
    );
}
