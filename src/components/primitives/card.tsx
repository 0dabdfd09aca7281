import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    card: {
        backgroundColor: theme.colors.card,
        borderCurve: 'continuous',
        variants: {
            size: {
                large: { borderRadius: theme.radius.card, padding: theme.space(5) },
                small: { borderRadius: theme.radius.smallCard, padding: theme.space(4) },
            },
        },
    },
}));

interface CardProps extends ViewProps {
    size?: 'large' | 'small';
}

export function Card({ size = 'large', style, ...props }: CardProps): ReactNode {
    styles.useVariants({ size });
    return <View style={[styles.card, style]} {...props} />;
}
