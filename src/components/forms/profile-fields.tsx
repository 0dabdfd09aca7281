import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/segmented-control';
import { formatIsoDate } from '@/helpers/dates';
import type { ProfileFormInput } from '@/helpers/validation';

import { DateField } from './date-field';
import { FieldFrame } from './field-frame';
import { HeightField } from './height-field';
import { TextField } from './text-field';

const INITIAL_PICKER_AGE_YEARS = 30;

/** The fields of profileSchema, inside a FormProvider. */
export function ProfileFields(): ReactNode {
    const { t } = useTranslation();
    const sex = useController<ProfileFormInput, 'sex'>({ name: 'sex' });
    return (
        <>
            <TextField
                name="name"
                label={t('form.name')}
                autoCapitalize="words"
                autoComplete="name"
                returnKeyType="done"
            />
            <FieldFrame
                label={t('form.sex')}
                hint={t('form.sexHint')}
                errorMessage={sex.fieldState.error?.message}
            >
                <SegmentedControl
                    label={t('form.sex')}
                    options={[
                        { value: 'female', label: t('form.female') },
                        { value: 'male', label: t('form.male') },
                    ]}
                    value={sex.field.value}
                    onChange={sex.field.onChange}
                />
            </FieldFrame>
            <DateField
                name="birthDate"
                label={t('form.birthDate')}
                initialDate={formatIsoDate(dayjs().subtract(INITIAL_PICKER_AGE_YEARS, 'year'))}
            />
            <HeightField />
        </>
    );
}
