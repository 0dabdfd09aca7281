import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import { PasswordField } from '@/components/forms/password-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { TextField } from '@/components/forms/text-field';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { useAnnouncement } from '@/hooks/use-announcement';

import { getLinkErrorCode } from '../link-errors';
import { useProvisioning } from '../use-provisioning';
import type { WifiCredentials } from '../wifi-schema';

function hasSurroundingWhitespace(credentials: WifiCredentials): boolean {
    return Object.values(credentials).some((value) => value !== value.trim());
}

interface WifiFormProps {
    form: UseFormReturn<WifiCredentials>;
    deviceId: string;
    onPaired(ssid: string): void;
}

export function WifiForm({ form, deviceId, onPaired }: WifiFormProps): ReactNode {
    const { t } = useTranslation('setup');
    const provisionScanner = useProvisioning(deviceId);
    const { isSubmitting } = form.formState;
    useAnnouncement(isSubmitting ? t('wifi.joining') : undefined);

    const submitForm = useSubmitHandler(form, async (credentials) => {
        try {
            await provisionScanner(credentials);
            onPaired(credentials.ssid);
        } catch (error) {
            const code = getLinkErrorCode(error);
            const isWhitespaceLikelyCause =
                code === 'wifiFailed' && hasSurroundingWhitespace(credentials);
            const message = t(
                isWhitespaceLikelyCause ? 'wifi.surroundingWhitespace' : `linkErrors.${code}`,
            );
            form.setError('root', { message });
        }
    });

    // Autofill is off so that a password manager does not save these as the account's login.
    return (
        <FormProvider {...form}>
            <TextField
                name="ssid"
                label={t('wifi.ssid')}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                nextFieldName="password"
            />
            <PasswordField
                name="password"
                label={t('wifi.password')}
                hint={t('wifi.passwordHint')}
                autoComplete="off"
                returnKeyType="go"
                onSubmitEditing={submitForm}
            />
            {isSubmitting && <Notice severity="info" message={t('wifi.joining')} />}
            <SubmitButton label={t('wifi.submit')} onPress={submitForm} />
        </FormProvider>
    );
}
