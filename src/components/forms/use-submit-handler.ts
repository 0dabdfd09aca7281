import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, getFieldErrorMessages } from '@/api/errors';

/**
 * Returns a function that validates form, then runs sendRequest once at a time.
 * A server error shows beside the field that fieldNames maps from its API field name, and
 * otherwise in SubmitButton.
 */
export function useSubmitHandler<Input extends FieldValues, Output>(
    form: UseFormReturn<Input, unknown, Output>,
    sendRequest: (values: Output) => Promise<unknown>,
    fieldNames: Record<string, Path<Input>> = {},
): () => void {
    const { isSubmitting } = form.formState;

    function showError(error: unknown): void {
        const messages = getFieldErrorMessages(error);
        const invalidFields = Object.entries(fieldNames).filter(([apiName]) => apiName in messages);
        for (const [apiName, fieldName] of invalidFields) {
            form.setError(fieldName, { message: messages[apiName] }, { shouldFocus: true });
        }
        if (invalidFields.length === 0) {
            form.setError('root', { message: getErrorMessage(error) });
        }
    }

    return () => {
        if (!isSubmitting) {
            void form.handleSubmit((values) => sendRequest(values).catch(showError))();
        }
    };
}
