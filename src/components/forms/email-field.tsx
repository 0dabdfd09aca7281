import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './text-field';

/** The field named email of the enclosing FormProvider. */
export function EmailField(props: Omit<TextFieldProps, 'name' | 'label'>): ReactNode {
    const { t } = useTranslation();
    return (
        <TextField
            name="email"
            label={t('form.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            textContentType="username"
            {...props}
        />
    );
}
