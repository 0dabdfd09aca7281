import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';
import { Text } from './text';

type BadgeFill = 'control' | 'accent' | 'warning' | 'danger';

const styles = StyleSheet.create((theme) => ({
    badge: (fill: BadgeFill) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(1),
        maxWidth: '100%',
        paddingHorizontal: theme.space(2.5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.smallCard,
        backgroundColor: theme.colors[fill],
    }),
    label: { flexShrink: 1 },
}));

interface BadgeProps {
    label: string;
    fill?: BadgeFill;
    icon?: LucideIcon;
    numberOfLines?: number;
}

/** A small pill that is not interactive. It takes its content's width inside a row. */
export function Badge({ label, fill = 'control', icon, numberOfLines }: BadgeProps): ReactNode {
    const color = fill === 'control' ? 'text' : 'onAccent';
    return (
        <View style={styles.badge(fill)}>
            {icon && <Icon icon={icon} color={color} size={12} strokeWidth={2.5} />}
            <Text
                variant="footnoteStrong"
                color={color}
                numberOfLines={numberOfLines}
                style={styles.label}
            >
                {label}
            </Text>
        </View>
    );
}
