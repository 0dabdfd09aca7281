import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';

import { DateField } from './date-field';
import { TextField } from './text-field';

/** The `weight` and `localDate` fields of an imported scan, inside a FormProvider. */
export function ImportFields(): ReactNode {
    const { t } = useTranslation('imports');
    const { getUnit } = useFormatter();
    return (
        <>
            <TextField
                name="weight"
                label={t('fields.weight')}
                hint={t('fields.weightHint')}
                unit={getUnit('weight')}
                inputMode="decimal"
                autoComplete="off"
                returnKeyType="done"
            />
            <DateField name="localDate" label={t('fields.date')} />
        </>
    );
}
