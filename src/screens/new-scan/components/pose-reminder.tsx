import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Figure } from '@/components/body/figure';
import { FloorDisc } from '@/components/body/floor-disc';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useProfile } from '@/queries/profile';

const REMINDERS = ['arms', 'feet', 'clothing'] as const;

const styles = StyleSheet.create((theme, runtime) => ({
    card: {
        flexGrow: 1,
        maxHeight: theme.space(100) * runtime.fontScale,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(4),
    },
    figure: { flex: 1, alignSelf: 'stretch', marginHorizontal: -theme.space(3) },
    reminders: { maxWidth: '60%', gap: theme.space(4) },
}));

export function PoseReminder(): ReactNode {
    const { t } = useTranslation('capture');
    const profile = useProfile();
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.figure}>
                <FloorDisc image="figure" />
                <Figure sex={profile?.sex} />
            </View>
            <View style={styles.reminders}>
                {REMINDERS.map((reminder) => (
                    <View key={reminder} accessible>
                        <Text variant="label">{t(`pose.${reminder}.title`)}</Text>
                        <Text variant="caption" color="secondaryText">
                            {t(`pose.${reminder}.hint`)}
                        </Text>
                    </View>
                ))}
            </View>
        </Card>
    );
}
