import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';

import type { Slot } from '../selection';

const styles = StyleSheet.create((theme) => ({
    badge: {
        width: theme.space(6.5),
        height: theme.space(6.5),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        variants: {
            slot: {
                A: { backgroundColor: theme.colors.clay },
                B: { backgroundColor: theme.colors.accent },
            },
        },
    },
}));

export function SlotBadge({ slot }: { slot: Slot }): ReactNode {
    const { t } = useTranslation('compare');
    styles.useVariants({ slot });
    return (
        <View style={styles.badge}>
            <Text variant="footnoteStrong" color="onAccent" maxFontSizeMultiplier={1.4}>
                {t(`slots.${slot}`)}
            </Text>
        </View>
    );
}
