import { useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useSubmitHandler } from '@/components/forms/use-submit-handler';

interface ConfirmedSubmitOptions<Input extends FieldValues, Output> {
    sendRequest(values: Output): Promise<unknown>;
    /** Form field names by API field name, as in useSubmitHandler. */
    fieldNames: Record<string, Path<Input>>;
    needsConfirmation?(values: Output): boolean;
}

interface ConfirmedSubmit {
    submitForm(): void;
    sheetProps: { isOpen: boolean; onConfirm(): void; onClose(): void };
}

/** Puts a ConfirmationSheet between validation and sendRequest. Errors show in the form. */
export function useConfirmedSubmit<Input extends FieldValues, Output>(
    form: UseFormReturn<Input, unknown, Output>,
    {
        sendRequest,
        fieldNames,
        needsConfirmation = () => true,
    }: ConfirmedSubmitOptions<Input, Output>,
): ConfirmedSubmit {
    const [isOpen, setIsOpen] = useState(false);
    const submitForm = useSubmitHandler(
        form,
        async (values) => (needsConfirmation(values) ? setIsOpen(true) : sendRequest(values)),
        fieldNames,
    );
    const submitConfirmedForm = useSubmitHandler(form, sendRequest, fieldNames);

    function closeSheet(): void {
        setIsOpen(false);
    }

    function confirmSubmission(): void {
        closeSheet();
        submitConfirmedForm();
    }

    return {
        submitForm,
        sheetProps: { isOpen, onConfirm: confirmSubmission, onClose: closeSheet },
    };
}
