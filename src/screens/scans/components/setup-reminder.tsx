import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useScanner } from '@/queries/scanner';
import { usePreferences } from '@/session/preferences';

import { ReminderCard } from './reminder-card';

/** Resumes a setup that was left before pairing. Once dismissed, New scan still leads to setup. */
export function SetupReminder(): ReactNode {
    const { t } = useTranslation('scans');
    const { data: scanner } = useScanner();
    const { setupStep, setSetupStep } = usePreferences();

    if (scanner !== null || setupStep === null) {
        return null;
    }
    return (
        <ReminderCard
            icon={Bluetooth}
            title={t('setup.title')}
            subtitle={t('setup.subtitle')}
            onPress={() => router.navigate('/setup')}
            dismissButton={{ label: t('setup.dismiss'), onPress: () => setSetupStep(null) }}
        />
    );
}
