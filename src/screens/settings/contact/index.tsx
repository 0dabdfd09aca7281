import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import { EmailField } from '@/components/forms/email-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { TextField } from '@/components/forms/text-field';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { TitledScreen } from '@/components/layout/titled-screen';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { useUser } from '@/queries/profile';

import { SuccessScreen } from '../components/success-screen';

import { mailAppMessageSchema, serverMessageSchema } from './contact-schema';
import { useMessageDelivery } from './use-message-delivery';

export function ContactScreen(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'contact' });
    const { data: user } = useUser();
    const { transport, result, sendMessage } = useMessageDelivery();
    const usesServer = transport === 'server';
    const form = useForm({
        resolver: zodResolver(usesServer ? serverMessageSchema : mailAppMessageSchema),
        defaultValues: { email: user?.email ?? '', subject: '', message: '' },
    });
    const submitForm = useSubmitHandler(form, sendMessage, {
        email: 'email',
        subject: 'subject',
        message: 'message',
    });

    if (result === 'sent') {
        return (
            <SuccessScreen
                icon={MailCheck}
                title={t('successTitle')}
                message={t('successMessage')}
            />
        );
    }
    return (
        <TitledScreen title={t('title')} subtitle={t('subtitle')}>
            {transport && (
                <FormProvider {...form}>
                    {usesServer && (
                        <EmailField
                            hint={t('emailHint')}
                            textContentType="emailAddress"
                            nextFieldName="subject"
                        />
                    )}
                    <TextField
                        name="subject"
                        label={t('subject')}
                        autoComplete="off"
                        nextFieldName="message"
                    />
                    <TextField name="message" label={t('message')} autoComplete="off" multiline />
                    {result === 'unknown' && (
                        <Notice severity="info" message={t('composerOpened')} />
                    )}
                    {result === 'composerFailed' && (
                        <Notice severity="warning" message={t('composerFailed')} />
                    )}
                    <SubmitButton
                        label={t(usesServer ? 'send' : 'compose')}
                        requiresConnection={usesServer}
                        onPress={submitForm}
                    />
                </FormProvider>
            )}
            <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
        </TitledScreen>
    );
}
