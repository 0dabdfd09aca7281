import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Units } from '@/api/types';
import { Text } from '@/components/primitives/text';

const styles = StyleSheet.create((theme) => ({
    tile: {
        minWidth: theme.space(18),
        minHeight: theme.space(18),
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.control,
    },
}));

export function UnitsPreview({ units }: { units: Units }): ReactNode {
    const { t } = useTranslation('metrics');
    return (
        <View style={styles.tile}>
            <Text variant="heading">{t(`units.${units}.mass`)}</Text>
            <Text variant="captionStrong" color="secondaryText">
                {t(`units.${units}.length`)}
            </Text>
        </View>
    );
}
