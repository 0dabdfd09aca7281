import Weight from 'lucide-react-native/icons/weight';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMark } from '@/components/feedback/status-mark';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-formatter';

import type { Readiness } from '../readiness';

const CONNECTION_CHECKS = {
    phoneOffline: { key: 'unknown', icon: WifiOff, status: 'pending' },
    scannerOffline: { key: 'offline', icon: WifiOff, status: 'failed' },
    noWeight: { key: 'online', icon: Wifi, status: 'done' },
    ready: { key: 'online', icon: Wifi, status: 'done' },
} as const;

interface ScannerChecksProps {
    readiness: Readiness;
    weightKg: number | null;
}

export function ScannerChecks({ readiness, weightKg }: ScannerChecksProps): ReactNode {
    const { t } = useTranslation('capture');
    const { formatWeight } = useFormatter();
    const connection = CONNECTION_CHECKS[readiness];
    const hasWeight = readiness === 'ready' && weightKg !== null;
    const weightHint = t(`checks.weightHints.${readiness}`);
    useAnnouncement(weightHint);
    return (
        <ListGroup>
            <ListRow
                icon={connection.icon}
                title={t(`checks.${connection.key}.title`)}
                subtitle={t(`checks.${connection.key}.hint`)}
                trailing={<StatusMark status={connection.status} />}
            />
            <ListRow
                icon={Weight}
                title={hasWeight ? formatWeight(weightKg) : t('checks.noWeight')}
                subtitle={weightHint}
                trailing={<StatusMark status={hasWeight ? 'done' : 'pending'} />}
            />
        </ListGroup>
    );
}
