import { router } from 'expo-router';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { TitledScreen } from '@/components/layout/titled-screen';
import { Card } from '@/components/primitives/card';
import { IconTile } from '@/components/primitives/icon-tile';
import { Text } from '@/components/primitives/text';
import { useHealthStoreName } from '@/hooks/use-health-store-name';

const styles = StyleSheet.create((theme) => ({
    section: { gap: theme.space(3) },
    header: { flexDirection: 'row', alignItems: 'center', gap: theme.space(3) },
    title: { flex: 1 },
}));

const SECTIONS = [
    { name: 'server', icon: Server },
    { name: 'phone', icon: Smartphone },
    { name: 'sharing', icon: Share },
    { name: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
    const storeName = useHealthStoreName();
    return (
        <TitledScreen title={t('title')} subtitle={t('subtitle')}>
            {SECTIONS.map(({ name, icon }) => (
                <Card key={name} style={styles.section}>
                    <View style={styles.header}>
                        <IconTile icon={icon} color="accentText" />
                        <Text role="heading" variant="subheading" style={styles.title}>
                            {t(`${name}.title`)}
                        </Text>
                    </View>
                    {Object.values(t(`${name}.paragraphs`, { returnObjects: true, storeName })).map(
                        (paragraph) => (
                            <Text key={paragraph} color="secondaryText">
                                {paragraph}
                            </Text>
                        ),
                    )}
                </Card>
            ))}
            <Button
                label={t('contact')}
                variant="secondary"
                onPress={() => router.navigate('/settings/contact')}
            />
        </TitledScreen>
    );
}
