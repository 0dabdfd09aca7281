import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NewPasswordField, PasswordField } from '@/components/forms/password-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { TitledScreen } from '@/components/layout/titled-screen';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { currentPasswordSchema, newPasswordSchema } from '@/helpers/validation';
import { useChangePassword } from '@/queries/account';

import { SuccessScreen } from '../components/success-screen';

const passwordChangeSchema = z.object({
    currentPassword: currentPasswordSchema,
    newPassword: newPasswordSchema,
});

export function PasswordScreen(): ReactNode {
    const { t } = useTranslation(['settings', 'auth']);
    const changePassword = useChangePassword();
    const form = useForm({
        resolver: zodResolver(passwordChangeSchema),
        defaultValues: { currentPassword: '', newPassword: '' },
    });
    const submitForm = useSubmitHandler(form, changePassword.mutateAsync, {
        currentPassword: 'currentPassword',
        newPassword: 'newPassword',
    });

    if (changePassword.isSuccess) {
        return (
            <SuccessScreen
                icon={KeyRound}
                title={t('password.successTitle')}
                message={t('password.successMessage')}
            />
        );
    }
    return (
        <TitledScreen title={t('password.title')} subtitle={t('password.subtitle')}>
            <FormProvider {...form}>
                <PasswordField
                    name="currentPassword"
                    label={t('password.current')}
                    hint={t('password.forgotHint')}
                    nextFieldName="newPassword"
                />
                <NewPasswordField
                    name="newPassword"
                    label={t('auth:reset.newPassword')}
                    returnKeyType="go"
                    onSubmitEditing={submitForm}
                />
                <SubmitButton label={t('password.submit')} onPress={submitForm} />
            </FormProvider>
            <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
        </TitledScreen>
    );
}
