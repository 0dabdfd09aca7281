import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { ScannerIllustration } from '@/components/guide/illustrations/scanner-illustration';
import { NavigationBar } from '@/components/layout/navigation-bar';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNavigateBack } from '@/hooks/use-navigate-back';

interface PairingSuccessProps {
    ssid: string;
    hasTutorial: boolean;
}

export function PairingSuccess({ ssid, hasTutorial }: PairingSuccessProps): ReactNode {
    const { t } = useTranslation(['setup', 'common']);
    const navigateBack = useNavigateBack();
    useAnnouncement(t('paired.title'));
    return (
        <Screen>
            <NavigationBar leading="close" />
            <ScreenBody>
                <EmptyState
                    illustration={<ScannerIllustration isPowered screenFraction={0.38} />}
                    title={t('paired.title')}
                    message={t('paired.message', { ssid })}
                />
            </ScreenBody>
            <ScreenFooter>
                {hasTutorial ? (
                    <Button
                        label={t('paired.tutorial')}
                        onPress={() => router.replace('/tutorial?next=scan')}
                    />
                ) : (
                    <Button label={t('common:actions.done')} onPress={navigateBack} />
                )}
            </ScreenFooter>
        </Screen>
    );
}
