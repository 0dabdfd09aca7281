import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { MAXIMUM_PINNED_FONT_SCALE, Text } from '@/components/primitives/text';
import { useNavigateBack } from '@/hooks/use-navigate-back';

const styles = StyleSheet.create((theme) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
    },
    center: { flex: 1 },
    trailing: { minWidth: theme.size.touchTarget },
}));

const LEADING_ICONS = { back: ChevronLeft, close: X };

interface NavigationBarProps extends PropsWithChildren {
    title?: string;
    subtitle?: string;
    leading?: keyof typeof LEADING_ICONS;
    onLeadingPress?(): void;
    trailing?: ReactNode;
}

/** The header of a stack screen. children replace the title. */
export function NavigationBar({
    title,
    subtitle,
    leading = 'back',
    onLeadingPress,
    trailing,
    children,
}: NavigationBarProps): ReactNode {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    return (
        <View style={styles.bar}>
            <IconButton
                icon={LEADING_ICONS[leading]}
                label={t(`actions.${leading}`)}
                onPress={onLeadingPress ?? navigateBack}
            />
            <View style={styles.center}>
                {title !== undefined && (
                    <Text
                        role="heading"
                        variant="label"
                        isCentered
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}
                    >
                        {title}
                    </Text>
                )}
                {subtitle !== undefined && (
                    <Text
                        variant="footnote"
                        color="secondaryText"
                        isCentered
                        maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}
                    >
                        {subtitle}
                    </Text>
                )}
                {children}
            </View>
            <View style={styles.trailing}>{trailing}</View>
        </View>
    );
}
