import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

export function Spinner({ color = 'text' }: { color?: ColorName }): ReactNode {
    const { t } = useTranslation();
    const { theme } = useUnistyles();
    return <ActivityIndicator aria-label={t('loading')} color={theme.colors[color]} />;
}
