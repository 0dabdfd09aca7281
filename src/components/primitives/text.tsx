import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, TextVariant } from '@/theme/tokens';

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName) => ({
        ...theme.typography[variant],
        color: theme.colors[color],
    }),
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
}));

/** Large type grows less than body text, as it does in the system's own type scales. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    hero: 1.2,
    display: 1.3,
    title: 1.4,
    heading: 1.6,
};

/** For text that stays on screen while content scrolls, and would crowd that content out. */
export const MAXIMUM_PINNED_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
    ref?: Ref<NativeText>;
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
    isTabular?: boolean;
}

export function Text({
    variant = 'body',
    color = 'text',
    isCentered = false,
    isTabular = false,
    style,
    ...props
}: TextProps): ReactNode {
    return (
        <NativeText
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant] ?? 2}
            style={[
                styles.text(variant, color),
                isCentered && styles.centered,
                isTabular && styles.tabular,
                style,
            ]}
            {...props}
        />
    );
}
