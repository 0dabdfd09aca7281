import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { TitledScreen } from '@/components/layout/titled-screen';

import { CsvExport } from '../components/csv-export';
import { UserBoundary } from '../components/user-boundary';

import { HealthCard } from './components/health-card';
import { ProfileSummary } from './components/profile-summary';

export function AccountScreen(): ReactNode {
    const { t } = useTranslation('settings');
    return (
        <TitledScreen title={t('account.title')}>
            <UserBoundary>{(user) => <ProfileSummary user={user} />}</UserBoundary>
            <CsvExport title={t('account.data')} />
            <HealthCard />
            <ListGroup title={t('account.security')}>
                <ListRow
                    icon={KeyRound}
                    title={t('password.title')}
                    onPress={() => router.navigate('/settings/password')}
                />
                <ListRow
                    icon={Trash}
                    title={t('deleteAccount.title')}
                    isDestructive
                    onPress={() => router.navigate('/settings/delete-account')}
                />
            </ListGroup>
        </TitledScreen>
    );
}
