import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { User } from '@/api/types';
import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { ProfileHeader } from '@/components/layout/profile-header';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { formatHeight } from '@/helpers/height';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsRecomputing } from '@/queries/profile';

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(4) },
    fields: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: theme.space(2),
    },
}));

export function ProfileSummary({ user }: { user: User }): ReactNode {
    const { t } = useTranslation(['settings', 'common']);
    const { formatDate } = useFormatter();
    const isRecomputing = useIsRecomputing();
    const fields = [
        { label: t('common:form.sex'), value: t(`common:form.${user.sex}`) },
        { label: t('common:form.birthDate'), value: formatDate(user.birthDate, 'medium') },
        { label: t('common:form.height'), value: formatHeight(user.heightCm, user.units) },
    ];
    return (
        <Card style={styles.card}>
            <ProfileHeader name={user.name} subtitle={user.email} />
            <View style={styles.fields}>
                {fields.map(({ label, value }) => (
                    <View key={label} accessible>
                        <Text variant="footnote" color="secondaryText">
                            {label}
                        </Text>
                        <Text variant="label">{value}</Text>
                    </View>
                ))}
            </View>
            {isRecomputing && <Notice severity="info" message={t('account.recomputing')} />}
            <Button
                label={t('profile.title')}
                variant="secondary"
                size="small"
                onPress={() => router.navigate('/settings/profile')}
            />
        </Card>
    );
}
