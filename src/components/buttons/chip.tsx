import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';

const styles = StyleSheet.create((theme) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(1.5),
        maxWidth: '100%',
        minHeight: theme.size.touchTarget,
        paddingHorizontal: theme.space(4),
        borderRadius: theme.radius.pill,
        variants: {
            appearance: {
                filled: { backgroundColor: theme.colors.card },
                selected: { backgroundColor: theme.colors.primary },
                outlined: {
                    borderWidth: 1,
                    borderStyle: 'dashed',
                    borderColor: theme.colors.border,
                },
            },
        },
    },
    label: { flexShrink: 1 },
}));

const CONTENT_COLORS = {
    filled: 'text',
    selected: 'onPrimary',
    outlined: 'secondaryText',
} as const;

interface ChipProps {
    label: string;
    onPress(): void;
    /** Makes the chip an option of a radio group. Without it the chip is a button. */
    isSelected?: boolean;
    /** Marks a suggestion, as opposed to a current value. */
    isOutlined?: boolean;
    accessibleLabel?: string;
    trailingIcon?: LucideIcon;
}

export function Chip({
    label,
    onPress,
    isSelected,
    isOutlined = false,
    accessibleLabel = label,
    trailingIcon,
}: ChipProps): ReactNode {
    const unselectedAppearance = isOutlined ? 'outlined' : 'filled';
    const appearance = isSelected ? 'selected' : unselectedAppearance;
    styles.useVariants({ appearance });
    const color = CONTENT_COLORS[appearance];
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            aria-label={accessibleLabel}
            onPress={() => onPress()}
            style={styles.chip}
        >
            <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
            {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
        </Touchable>
    );
}
