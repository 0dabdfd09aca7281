import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';

const styles = StyleSheet.create((theme) => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3.5) },
    avatar: {
        width: theme.space(14),
        height: theme.space(14),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.accent,
    },
    labels: { flex: 1 },
}));

interface ProfileHeaderProps extends PropsWithChildren {
    name: string;
    subtitle: string;
}

/** The user's initial and name. children follow them in the same row. */
export function ProfileHeader({ name, subtitle, children }: ProfileHeaderProps): ReactNode {
    const hasLargeText = useHasLargeText();
    // Spreading yields code points, whereas name[0] can be half of a surrogate pair.
    const initial = [...name][0]?.toUpperCase();
    return (
        <View style={styles.header}>
            {!hasLargeText && (
                <View aria-hidden style={styles.avatar}>
                    <Text variant="heading" color="onAccent">
                        {initial}
                    </Text>
                </View>
            )}
            <View style={styles.labels}>
                <Text variant="subheading" numberOfLines={2}>
                    {name}
                </Text>
                <Text variant="caption" color="secondaryText">
                    {subtitle}
                </Text>
            </View>
            {children}
        </View>
    );
}
