import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Text } from './text';

const styles = StyleSheet.create((theme) => ({
    // A nested line height would replace the value's, and iOS would clip the digits.
    unit: (variant: ValueVariant) => ({
        letterSpacing: 0,
        lineHeight: theme.typography[variant].lineHeight,
    }),
}));

type ValueVariant = 'hero' | 'title' | 'heading';

interface ValueTextProps {
    value: string;
    unit: string;
    variant?: ValueVariant;
    /** Colors both parts. By default the unit is secondary. */
    color?: ColorName;
}

/** A large bold value with a small unit, read as one text. */
export function ValueText({ value, unit, variant = 'title', color }: ValueTextProps): ReactNode {
    return (
        <Text variant={variant} color={color}>
            {value}
            {unit !== '' && (
                <Text
                    variant={variant === 'heading' ? 'caption' : 'body'}
                    color={color ?? 'secondaryText'}
                    // null inherits the value's limit, so both line heights scale equally.
                    maxFontSizeMultiplier={null}
                    style={styles.unit(variant)}
                >
                    {` ${unit}`}
                </Text>
            )}
        </Text>
    );
}
