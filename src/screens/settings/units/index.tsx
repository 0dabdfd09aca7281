import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Units } from '@/api/types';
import { ErrorNotice } from '@/components/feedback/error-notice';
import { Notice } from '@/components/feedback/notice';
import { TitledScreen } from '@/components/layout/titled-screen';
import { useSetUnits, useUnits, useUser } from '@/queries/profile';
import { useIsOffline } from '@/session/hooks';

import { OptionCard, OptionGroup } from '../components/option-card';

import { UnitsPreview } from './components/units-preview';

const UNITS_OPTIONS: Units[] = ['metric', 'imperial'];

export function UnitsScreen(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'units' });
    const selectedUnits = useUnits();
    const setUnits = useSetUnits();
    // Without an account, the choice is stored on the phone and needs no connection.
    const hasAccount = useUser().data !== undefined;
    const isReadOnly = useIsOffline() && hasAccount;

    function selectUnits(units: Units): void {
        if (!setUnits.isPending) {
            setUnits.mutate(units);
        }
    }

    return (
        <TitledScreen title={t('title')} subtitle={t('subtitle')}>
            <OptionGroup label={t('title')}>
                {UNITS_OPTIONS.map((units) => (
                    <OptionCard
                        key={units}
                        title={t(`names.${units}`)}
                        description={t(`descriptions.${units}`)}
                        preview={<UnitsPreview units={units} />}
                        isSelected={units === selectedUnits}
                        isPending={setUnits.isPending && units === setUnits.variables}
                        isDisabled={isReadOnly}
                        onSelect={() => selectUnits(units)}
                    />
                ))}
            </OptionGroup>
            {isReadOnly ? (
                <Notice severity="info" message={t('offline')} />
            ) : (
                <ErrorNotice error={setUnits.error} />
            )}
        </TitledScreen>
    );
}
