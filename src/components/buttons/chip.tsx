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
            isSelected: {
                true: { backgroundColor: theme.colors.primary },
                false: { backgroundColor: theme.colors.card },
            },
        },
    },
    outlined: {
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: theme.colors.border,
        backgroundColor: 'transparent',
    },
    label: { flexShrink: 1 },
}));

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
    styles.useVariants({ isSelected: isSelected ?? false });
    const unselectedColor = isOutlined ? 'secondaryText' : 'text';
    const color = isSelected ? 'onPrimary' : unselectedColor;
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            aria-label={accessibleLabel}
            onPress={() => onPress()}
            style={[styles.chip, isOutlined && styles.outlined]}
        >
            <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
            {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
        </Touchable>
    );
}
