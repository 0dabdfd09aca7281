import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '@/components/forms/email-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { TitledScreen } from '@/components/layout/titled-screen';
import { emailSchema } from '@/helpers/validation';
import { useRequestPasswordReset } from '@/queries/account';

const resetRequestSchema = z.object({ email: emailSchema });

interface ResetRequestFormProps {
    initialEmail: string;
    onCodeSent(email: string): void;
}

export function ResetRequestForm({ initialEmail, onCodeSent }: ResetRequestFormProps): ReactNode {
    const { t } = useTranslation('auth');
    const requestReset = useRequestPasswordReset();
    const form = useForm({
        resolver: zodResolver(resetRequestSchema),
        defaultValues: { email: initialEmail },
    });
    const submitForm = useSubmitHandler(
        form,
        async ({ email }) => {
            await requestReset.mutateAsync({ email });
            onCodeSent(email);
        },
        { email: 'email' },
    );

    return (
        <TitledScreen title={t('reset.title')} subtitle={t('reset.subtitle')}>
            <FormProvider {...form}>
                <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
                <SubmitButton label={t('reset.sendCode')} onPress={submitForm} />
            </FormProvider>
        </TitledScreen>
    );
}
