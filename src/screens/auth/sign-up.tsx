import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { EmailField } from '@/components/forms/email-field';
import { NewPasswordField } from '@/components/forms/password-field';
import { ProfileFields } from '@/components/forms/profile-fields';
import { SubmitButton } from '@/components/forms/submit-button';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { TitledScreen } from '@/components/layout/titled-screen';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { createHeightInput } from '@/helpers/height';
import { emailSchema, newPasswordSchema, profileSchema } from '@/helpers/validation';
import { useUnits } from '@/queries/profile';
import { useSignUp } from '@/session/hooks';

const signUpSchema = profileSchema.extend({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen(): ReactNode {
    const { t } = useTranslation(['auth', 'common']);
    const units = useUnits();
    const signUp = useSignUp();
    const form = useForm({
        resolver: zodResolver(signUpSchema),
        defaultValues: {
            email: '',
            password: '',
            name: '',
            sex: undefined,
            birthDate: '',
            height: createHeightInput(null, units),
        },
    });
    const submitForm = useSubmitHandler(
        form,
        ({ height, ...values }) =>
            signUp.mutateAsync({
                ...values,
                heightCm: height,
                units: form.getValues('height.units'),
            }),
        {
            email: 'email',
            password: 'password',
            name: 'name',
            birthDate: 'birthDate',
            heightCm: 'height',
        },
    );

    return (
        <TitledScreen title={t('signUp.title')} subtitle={t('signUp.subtitle')}>
            <FormProvider {...form}>
                <EmailField nextFieldName="password" />
                <NewPasswordField
                    name="password"
                    label={t('common:form.password')}
                    nextFieldName="name"
                />
                <ProfileFields />
                <SubmitButton label={t('signUp.submit')} onPress={submitForm} />
            </FormProvider>
            <Button
                label={t('signUp.privacy')}
                variant="text"
                size="small"
                onPress={() => router.navigate('/settings/privacy')}
            />
            <UnsavedChangesGuard
                hasChanges={form.formState.isDirty && !form.formState.isSubmitting}
            />
        </TitledScreen>
    );
}
