import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import type { ColorName } from '@/theme/tokens';

const styles = StyleSheet.create((theme) => ({
    button: {
        width: theme.size.touchTarget,
        height: theme.size.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        variants: {
            variant: {
                card: { backgroundColor: theme.colors.card },
                control: { backgroundColor: theme.colors.control },
                onAccent: { backgroundColor: theme.colors.accentControl },
                plain: { backgroundColor: 'transparent' },
            },
            isDisabled: { true: { opacity: 0.4 }, false: {} },
        },
    },
}));

const ICON_COLORS = {
    card: 'text',
    control: 'text',
    onAccent: 'onAccent',
    plain: 'secondaryText',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress(): void;
    variant?: keyof typeof ICON_COLORS;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'card',
    isDisabled = false,
}: IconButtonProps): ReactNode {
    styles.useVariants({ variant, isDisabled });
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.button}
        >
            <Icon icon={icon} color={ICON_COLORS[variant]} size={22} />
        </Touchable>
    );
}
