import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledScreen } from '@/components/layout/titled-screen';

import { UserBoundary } from '../components/user-boundary';

import { ProfileForm } from './components/profile-form';

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation('settings');
    return (
        <TitledScreen title={t('profile.title')}>
            <UserBoundary>{(user) => <ProfileForm user={user} />}</UserBoundary>
        </TitledScreen>
    );
}
