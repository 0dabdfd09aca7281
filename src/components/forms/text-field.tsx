import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FieldFrame } from './field-frame';
import { Input, type InputProps } from './input';

export interface TextFieldProps extends InputProps {
    /** A string field of the enclosing FormProvider. */
    name: string;
    hint?: string;
    /** The field that the return key moves to. */
    nextFieldName?: string;
}

export function TextField({ name, hint, nextFieldName, ...inputProps }: TextFieldProps): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController<Record<string, string>>({ name });
    const { setFocus } = useFormContext();
    const returnKeyProps: Partial<InputProps> = nextFieldName
        ? {
              returnKeyType: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => setFocus(nextFieldName),
          }
        : {};
    return (
        <FieldFrame label={inputProps.label} hint={hint} errorMessage={fieldState.error?.message}>
            <Input
                ref={ref}
                value={value}
                accessibilityHint={fieldState.error?.message ?? hint}
                isInvalid={fieldState.invalid}
                onChangeText={onChange}
                onBlur={onBlur}
                {...returnKeyProps}
                {...inputProps}
            />
        </FieldFrame>
    );
}
