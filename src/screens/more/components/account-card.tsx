import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileHeader } from '@/components/layout/profile-header';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { useUser } from '@/queries/profile';

export function AccountCard(): ReactNode {
    const { t } = useTranslation('settings');
    const name = useUser().data?.name ?? t('account.title');
    return (
        <Touchable onPress={() => router.navigate('/settings/account')}>
            <Card>
                <ProfileHeader name={name} subtitle={t('more.accountSummary')}>
                    <Icon icon={ChevronRight} color="secondaryText" />
                </ProfileHeader>
            </Card>
        </Touchable>
    );
}
