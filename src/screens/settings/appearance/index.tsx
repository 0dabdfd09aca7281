import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledScreen } from '@/components/layout/titled-screen';
import { type Appearance, usePreferences } from '@/session/preferences';

import { OptionCard, OptionGroup } from '../components/option-card';

import { AppearancePreview } from './components/appearance-preview';

const APPEARANCE_OPTIONS: Appearance[] = ['dark', 'light', 'system'];

export function AppearanceScreen(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
    const { appearance: selectedAppearance, setAppearance } = usePreferences();
    return (
        <TitledScreen title={t('title')} subtitle={t('subtitle')}>
            <OptionGroup label={t('title')}>
                {APPEARANCE_OPTIONS.map((appearance) => (
                    <OptionCard
                        key={appearance}
                        title={t(`names.${appearance}`)}
                        description={t(`descriptions.${appearance}`)}
                        preview={<AppearancePreview appearance={appearance} />}
                        isSelected={appearance === selectedAppearance}
                        onSelect={() => setAppearance(appearance)}
                    />
                ))}
            </OptionGroup>
        </TitledScreen>
    );
}
