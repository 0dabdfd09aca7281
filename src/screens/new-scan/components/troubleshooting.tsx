import { router } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Router from 'lucide-react-native/icons/router';
import WifiCog from 'lucide-react-native/icons/wifi-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';

const STEPS = [
    { key: 'power', icon: Plug },
    { key: 'router', icon: Router },
    { key: 'restart', icon: RotateCw },
] as const;

export function Troubleshooting(): ReactNode {
    const { t } = useTranslation('capture');
    return (
        <ListGroup title={t('troubleshooting.title')}>
            {STEPS.map(({ key, icon }) => (
                <ListRow
                    key={key}
                    icon={icon}
                    title={t(`troubleshooting.${key}.title`)}
                    subtitle={t(`troubleshooting.${key}.hint`)}
                />
            ))}
            <ListRow
                icon={WifiCog}
                title={t('troubleshooting.wifi.title')}
                subtitle={t('troubleshooting.wifi.hint')}
                onPress={() => router.navigate('/setup?step=pair')}
            />
        </ListGroup>
    );
}
