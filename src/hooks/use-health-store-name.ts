import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/context';

export function useHealthStoreName(): string {
    const { t } = useTranslation('settings');
    return t(`health.stores.${useServices().healthStore.provider}`);
}
