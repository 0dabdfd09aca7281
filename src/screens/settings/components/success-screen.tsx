import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout/screen';
import { IconTile } from '@/components/primitives/icon-tile';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNavigateBack } from '@/hooks/use-navigate-back';

interface SuccessScreenProps {
    icon: LucideIcon;
    title: string;
    message: string;
}

/** Replaces a form whose request succeeded. */
export function SuccessScreen({ icon, title, message }: SuccessScreenProps): ReactNode {
    const { t } = useTranslation();
    const navigateBack = useNavigateBack();
    useAnnouncement(title);
    return (
        <Screen>
            <ScreenBody>
                <EmptyState
                    illustration={<IconTile icon={icon} color="accentText" size="large" />}
                    title={title}
                    message={message}
                />
            </ScreenBody>
            <ScreenFooter>
                <Button label={t('actions.done')} onPress={navigateBack} />
            </ScreenFooter>
        </Screen>
    );
}
