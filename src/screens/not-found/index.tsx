import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { IconTile } from '@/components/primitives/icon-tile';
import { useHomePath } from '@/hooks/use-navigate-back';

export function NotFoundScreen(): ReactNode {
    const { t } = useTranslation();
    const homePath = useHomePath();
    return (
        <Screen>
            <ScreenBody>
                <EmptyState
                    illustration={<IconTile icon={Unlink} size="large" />}
                    title={t('notFound.title')}
                    message={t('notFound.message')}
                >
                    <Button
                        label={t('notFound.action')}
                        onPress={() => router.dismissTo(homePath)}
                    />
                </EmptyState>
            </ScreenBody>
        </Screen>
    );
}
