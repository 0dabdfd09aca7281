import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/components/feedback/notice';
import { ImportFields } from '@/components/forms/import-fields';
import { SubmitButton } from '@/components/forms/submit-button';
import { TitledScreen } from '@/components/layout/titled-screen';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { getCurrentDate } from '@/helpers/dates';
import { createWeightSchema, meshFileSchema, scanDateSchema } from '@/helpers/import-validation';
import { useUnits } from '@/queries/profile';
import { useDeleteScan } from '@/queries/scan-actions';
import { useScanImport } from '@/queries/scan-import';

import { FileField } from './components/file-field';
import { useFailedImport } from './use-failed-import';

export function ScanImportScreen(): ReactNode {
    const { t } = useTranslation('imports');
    const { failedScanId } = useLocalSearchParams<{ failedScanId?: string }>();
    const failedImport = useFailedImport(failedScanId);
    const { upload, startImport } = useScanImport();
    const deleteScan = useDeleteScan();
    const units = useUnits();
    // A second import would abort a running upload, so the form yields to its progress screen.
    const [startedScanId, setStartedScanId] = useState(
        upload?.status === 'uploading' ? upload.scanId : null,
    );

    const form = useForm({
        resolver: zodResolver(
            z.object({
                file: meshFileSchema,
                weight: createWeightSchema(units),
                localDate: scanDateSchema,
            }),
        ),
        defaultValues: failedImport?.values ?? {
            file: null,
            weight: '',
            localDate: getCurrentDate(),
        },
    });
    const { isDirty } = form.formState;

    const submitForm = form.handleSubmit(({ file, weight, localDate }) => {
        setStartedScanId(startImport({ file, localDate, ...weight, weightUnits: units }));
        if (failedImport?.storedScanId) {
            // If this fails, the failed scan keeps its row, from which the user can delete it.
            deleteScan.mutate(failedImport.storedScanId);
        }
    });

    return (
        <TitledScreen title={t('title')} subtitle={t('subtitle')}>
            {failedImport && <Notice severity="error" message={failedImport.message} />}
            <FormProvider {...form}>
                <FileField />
                <ImportFields />
                <SubmitButton label={t('submit')} onPress={submitForm} />
            </FormProvider>
            <UnsavedChangesGuard hasChanges={isDirty && startedScanId === null} />
            {startedScanId !== null && <Redirect href={`/scan/${startedScanId}/progress`} />}
        </TitledScreen>
    );
}
