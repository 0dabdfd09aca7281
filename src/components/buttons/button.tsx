import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from '@/components/feedback/spinner';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { ColorName } from '@/theme/tokens';

const styles = StyleSheet.create((theme) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.pill,
        variants: {
            variant: {
                primary: { backgroundColor: theme.colors.primary },
                secondary: { backgroundColor: theme.colors.control },
                accent: { backgroundColor: theme.colors.accent },
                destructive: { backgroundColor: theme.colors.dangerSurface },
                text: { backgroundColor: 'transparent' },
            },
            size: {
                large: { minHeight: theme.size.button, paddingHorizontal: theme.space(6) },
                small: { minHeight: theme.size.touchTarget, paddingHorizontal: theme.space(4) },
            },
        },
    },
    label: { flexShrink: 1 },
}));

const CONTENT_COLORS = {
    primary: 'onPrimary',
    secondary: 'text',
    accent: 'onAccent',
    destructive: 'dangerText',
    text: 'text',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: keyof typeof CONTENT_COLORS;
    size?: 'large' | 'small';
    icon?: LucideIcon;
    isDisabled?: boolean;
    /** Shows progress and ignores presses. */
    isPending?: boolean;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    isDisabled = false,
    isPending = false,
}: ButtonProps): ReactNode {
    const disabledVariant = variant === 'text' ? 'text' : 'secondary';
    styles.useVariants({ variant: isDisabled ? disabledVariant : variant, size });
    const color = isDisabled ? 'secondaryText' : CONTENT_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isPending}
            disabled={isDisabled || isPending}
            onPress={() => onPress()}
            style={styles.button}
        >
            {isPending ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
            <Text variant="label" color={color} isCentered style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}
