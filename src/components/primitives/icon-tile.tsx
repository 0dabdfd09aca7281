import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Icon } from './icon';

const styles = StyleSheet.create((theme) => ({
    tile: {
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.colors.control,
        variants: {
            size: {
                small: {
                    width: theme.space(9),
                    height: theme.space(9),
                    borderRadius: theme.radius.control,
                },
                large: {
                    width: theme.space(22),
                    height: theme.space(22),
                    borderRadius: theme.radius.card,
                },
            },
        },
    },
}));

const ICON_SIZES = { small: 18, large: 36 };

interface IconTileProps {
    icon: LucideIcon;
    color?: ColorName;
    size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, color, size = 'small' }: IconTileProps): ReactNode {
    styles.useVariants({ size });
    return (
        <View style={styles.tile}>
            <Icon icon={icon} color={color} size={ICON_SIZES[size]} />
        </View>
    );
}
