import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/primitives/badge';

export function BaselineBadge(): ReactNode {
    const { t } = useTranslation();
    return <Badge label={t('baseline')} fill="accent" icon={Flag} />;
}
