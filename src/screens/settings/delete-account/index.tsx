import { zodResolver } from '@hookform/resolvers/zod';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Share from 'lucide-react-native/icons/share';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PasswordField } from '@/components/forms/password-field';
import { SubmitButton } from '@/components/forms/submit-button';
import { ListGroup } from '@/components/layout/list-group';
import { ListRow } from '@/components/layout/list-row';
import { TitledScreen } from '@/components/layout/titled-screen';
import { ConfirmationSheet } from '@/components/overlays/confirmation-sheet';
import { currentPasswordSchema } from '@/helpers/validation';
import { useHealthStoreName } from '@/hooks/use-health-store-name';
import { useDeleteAccount } from '@/session/hooks';

import { CsvExport } from '../components/csv-export';
import { useConfirmedSubmit } from '../use-confirmed-submit';

const CONSEQUENCES = [
    { name: 'scans', icon: PersonStanding },
    { name: 'profile', icon: UserRoundX },
    { name: 'shared', icon: Share },
] as const;

const deletionSchema = z.object({ password: currentPasswordSchema });

export function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation(['settings', 'common']);
    const storeName = useHealthStoreName();
    const deleteAccount = useDeleteAccount();
    const form = useForm({
        resolver: zodResolver(deletionSchema),
        defaultValues: { password: '' },
    });
    const { submitForm, sheetProps } = useConfirmedSubmit(form, {
        sendRequest: deleteAccount.mutateAsync,
        fieldNames: { password: 'password' },
    });

    return (
        <TitledScreen title={t('deleteAccount.title')} subtitle={t('deleteAccount.subtitle')}>
            <ListGroup>
                {CONSEQUENCES.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        title={t(`deleteAccount.${name}Title`)}
                        subtitle={t(`deleteAccount.${name}Message`, { storeName })}
                    />
                ))}
            </ListGroup>
            <CsvExport />
            <FormProvider {...form}>
                <PasswordField
                    name="password"
                    label={t('common:form.password')}
                    hint={t('password.forgotHint')}
                    returnKeyType="go"
                    onSubmitEditing={submitForm}
                />
                <SubmitButton
                    label={t('deleteAccount.submit')}
                    variant="destructive"
                    onPress={submitForm}
                />
            </FormProvider>
            <ConfirmationSheet
                title={t('deleteAccount.confirmTitle')}
                message={t('deleteAccount.confirmMessage')}
                confirmLabel={t('deleteAccount.confirm')}
                {...sheetProps}
            />
        </TitledScreen>
    );
}
