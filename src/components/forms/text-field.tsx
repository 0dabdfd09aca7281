import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';

export interface TextFieldProps extends InputProps {
    /** A string field of the enclosing FormProvider. */
    name: string;
    hint?: string;
}

export function TextField({ name, hint, ...inputProps }: TextFieldProps): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<Record<string, string>>({ name });
    return (
        <FieldFrame label={inputProps.label} hint={hint} errorMessage={fieldState.error?.message}>
            <Input
                ref={ref}
                value={value}
                isInvalid={fieldState.invalid}
                onChangeText={onChange}
                onBlur={onBlur}
                {...inputProps}
            />
        </FieldFrame>
    );
}
