import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import contourFigure from '@assets/figures/female-contours.webp';
import { FloorDisc } from '@/components/body/floor-disc';
import { Glow } from '@/components/body/glow';
import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import { useIsSessionExpired } from '@/session/hooks';

const styles = StyleSheet.create((theme) => ({
    figure: { flexGrow: 1, minHeight: theme.space(44), marginTop: theme.space(4) },
    headline: { marginTop: theme.space(1), marginBottom: theme.space(2) },
    actions: { gap: theme.space(2) },
}));

export function WelcomeScreen(): ReactNode {
    const { t } = useTranslation(['auth', 'common']);
    const isSessionExpired = useIsSessionExpired();
    return (
        <Screen>
            <ScreenBody>
                <View style={styles.figure}>
                    <Glow />
                    <FloorDisc image="figure" />
                    <Image
                        source={contourFigure}
                        accessible
                        accessibilityLabel={t('welcome.figure')}
                        contentFit="contain"
                        style={StyleSheet.absoluteFillObject}
                    />
                </View>
                <View>
                    <Text variant="subheading" color="accentText">
                        {t('common:appName')}
                    </Text>
                    <Text role="heading" variant="display" style={styles.headline}>
                        {t('welcome.headline')}
                    </Text>
                </View>
                {isSessionExpired && (
                    <Notice severity="warning" message={t('welcome.sessionExpired')} />
                )}
                <View style={styles.actions}>
                    <Button
                        label={t('signUp.action')}
                        onPress={() => router.navigate('/sign-up')}
                    />
                    <Button
                        label={t('logIn.action')}
                        variant="secondary"
                        onPress={() => router.navigate('/log-in')}
                    />
                    <Button
                        label={t('welcome.exploreSamples')}
                        variant="text"
                        size="small"
                        onPress={() => router.navigate('/samples')}
                    />
                </View>
            </ScreenBody>
        </Screen>
    );
}
