import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { ListRow } from '@/components/layout/list-row';

const styles = StyleSheet.create((theme) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: theme.space(4),
        paddingRight: theme.space(2),
        borderRadius: theme.radius.smallCard,
        backgroundColor: theme.colors.card,
    },
    link: { flex: 1 },
}));

interface ReminderCardProps {
    icon: LucideIcon;
    title: string;
    subtitle: string;
    onPress(): void;
    dismissButton?: { label: string; onPress(): void };
}

/** A link to unfinished work. */
export function ReminderCard({ dismissButton, ...rowProps }: ReminderCardProps): ReactNode {
    return (
        <View style={styles.card}>
            <View style={styles.link}>
                <ListRow trailing={dismissButton ? null : undefined} {...rowProps} />
            </View>
            {dismissButton && <IconButton icon={X} variant="plain" {...dismissButton} />}
        </View>
    );
}
