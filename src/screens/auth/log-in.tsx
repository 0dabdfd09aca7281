import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { EmailField } from '@/components/forms/email-field';
import { PasswordField } from '@/components/forms/password-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { TitledScreen } from '@/components/layout/titled-screen';
import { currentPasswordSchema, emailSchema } from '@/helpers/validation';
import { useLogIn } from '@/session/hooks';

const logInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function LogInScreen(): ReactNode {
    const { t } = useTranslation(['auth', 'common']);
    const logIn = useLogIn();
    const form = useForm({
        resolver: zodResolver(logInSchema),
        defaultValues: { email: '', password: '' },
    });
    const submitForm = useSubmitHandler(form, logIn.mutateAsync, { email: 'email' });

    function openPasswordReset(): void {
        router.navigate({
            pathname: '/reset-password',
            params: { email: form.getValues('email') },
        });
    }

    return (
        <TitledScreen title={t('logIn.title')} subtitle={t('logIn.subtitle')}>
            <FormProvider {...form}>
                <EmailField nextFieldName="password" />
                <PasswordField
                    name="password"
                    label={t('common:form.password')}
                    returnKeyType="go"
                    onSubmitEditing={submitForm}
                />
                <SubmitButton label={t('logIn.action')} onPress={submitForm} />
            </FormProvider>
            <Button
                label={t('logIn.forgotPassword')}
                variant="text"
                size="small"
                onPress={openPasswordReset}
            />
        </TitledScreen>
    );
}
