import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsRecomputing } from '@/queries/profile';
import { useSessionMode } from '@/session/hooks';

import { Notice } from './notice';

/** Shown while the server measures the account's scans again after a correction. */
export function RecomputationNotice(): ReactNode {
    const { t } = useTranslation('scans');
    const isAccount = useSessionMode() === 'account';
    const isRecomputing = useIsRecomputing();
    return isAccount && isRecomputing && <Notice severity="info" message={t('recomputing')} />;
}
