import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { NewPasswordField } from '@/components/forms/password-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { TextField } from '@/components/forms/text-field';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { TitledScreen } from '@/components/layout/titled-screen';
import { newPasswordSchema } from '@/helpers/validation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { i18n } from '@/locale';
import { useConfirmPasswordReset } from '@/queries/account';

const resetCodeSchema = z.object({
    code: z
        .string()
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/, i18n.t('auth:reset.codeInvalid')),
    newPassword: newPasswordSchema,
});

interface ResetCodeFormProps {
    email: string;
    onRequestAgain(): void;
}

export function ResetCodeForm({ email, onRequestAgain }: ResetCodeFormProps): ReactNode {
    const { t } = useTranslation('auth');
    const subtitle = t('reset.codeSubtitle', { email });
    useAnnouncement(subtitle);
    const confirmReset = useConfirmPasswordReset();
    const form = useForm({
        resolver: zodResolver(resetCodeSchema),
        defaultValues: { code: '', newPassword: '' },
    });
    const submitForm = useSubmitHandler(
        form,
        (values) => confirmReset.mutateAsync({ ...values, email }),
        {
            code: 'code',
            newPassword: 'newPassword',
        },
    );

    return (
        <TitledScreen title={t('reset.codeTitle')} subtitle={subtitle}>
            <FormProvider {...form}>
                <TextField
                    name="code"
                    label={t('reset.code')}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    nextFieldName="newPassword"
                />
                <NewPasswordField
                    name="newPassword"
                    label={t('reset.newPassword')}
                    returnKeyType="go"
                    onSubmitEditing={submitForm}
                />
                <SubmitButton label={t('reset.submit')} onPress={submitForm} />
            </FormProvider>
            <Button
                label={t('reset.requestAgain')}
                variant="text"
                size="small"
                onPress={onRequestAgain}
            />
        </TitledScreen>
    );
}
