import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { User, UserPatch } from '@/api/types';
import { ProfileFields } from '@/components/forms/profile-fields';
import { SubmitButton } from '@/components/forms/submit-button';
import { ConfirmationSheet } from '@/components/overlays/confirmation-sheet';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { createHeightInput } from '@/helpers/height';
import { profileSchema } from '@/helpers/validation';
import { useNavigateBackOnSuccess } from '@/hooks/use-navigate-back';
import { useUpdateProfile } from '@/queries/profile';
import { useReadyScans } from '@/queries/scans';

import { useConfirmedSubmit } from '../../use-confirmed-submit';
import { getProfileChanges, type ProfileValues, requiresRecomputation } from '../profile-changes';

export function ProfileForm({ user }: { user: User }): ReactNode {
    const { t } = useTranslation(['settings', 'common']);
    const updateProfile = useUpdateProfile();
    const mayHaveScans = useReadyScans().data?.length !== 0;
    const [isSaved, setIsSaved] = useState(false);
    // Comparing with a refetched user would revert a change that another phone made meanwhile.
    const [initialUser] = useState(user);

    const { name, sex, birthDate, heightCm, units } = initialUser;
    const form = useForm({
        resolver: zodResolver(profileSchema),
        defaultValues: { name, sex, birthDate, height: createHeightInput(heightCm, units) },
    });

    function getChanges(values: ProfileValues): UserPatch {
        return getProfileChanges(initialUser, values, form.getValues('height.units'));
    }

    async function saveProfile(values: ProfileValues): Promise<void> {
        const changes = getChanges(values);
        if (Object.keys(changes).length > 0) {
            await updateProfile.mutateAsync(changes);
        }
        setIsSaved(true);
    }

    const { submitForm, sheetProps } = useConfirmedSubmit(form, {
        sendRequest: saveProfile,
        fieldNames: { name: 'name', birthDate: 'birthDate', heightCm: 'height' },
        needsConfirmation: (values) => mayHaveScans && requiresRecomputation(getChanges(values)),
    });

    useNavigateBackOnSuccess(isSaved);

    return (
        <FormProvider {...form}>
            <ProfileFields />
            <SubmitButton label={t('common:actions.save')} onPress={submitForm} />
            <ConfirmationSheet
                title={t('profile.recomputeTitle')}
                message={t('profile.recomputeMessage')}
                confirmLabel={t('profile.recomputeConfirm')}
                confirmVariant="primary"
                {...sheetProps}
            />
            <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
        </FormProvider>
    );
}
