import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReadyScan } from '@/api/types';
import { ImportFields } from '@/components/forms/import-fields';
import { SubmitButton } from '@/components/forms/submit-button';
import { useSubmitHandler } from '@/components/forms/use-submit-handler';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { createWeightSchema, scanDateSchema } from '@/helpers/import-validation';
import { useFormatter } from '@/hooks/use-formatter';
import { useNavigateBackOnSuccess } from '@/hooks/use-navigate-back';
import { useUnits } from '@/queries/profile';
import { useCorrectImport } from '@/queries/scan-actions';

export function CorrectionForm({ scan }: { scan: ReadyScan }): ReactNode {
    const { t } = useTranslation('imports');
    const { formatScanValue } = useFormatter();
    const units = useUnits();
    const { mutateAsync: correctImport, isSuccess } = useCorrectImport();

    const form = useForm({
        resolver: zodResolver(
            z.object({ weight: createWeightSchema(units), localDate: scanDateSchema }),
        ),
        defaultValues: {
            weight: formatScanValue(scan, 'weight'),
            localDate: scan.localDate,
        },
    });
    const { dirtyFields, isDirty } = form.formState;

    // Saving an unedited field would replace the stored value with its rounded display value.
    const submitForm = useSubmitHandler(
        form,
        ({ weight, localDate }) =>
            correctImport({
                scanId: scan.id,
                weightKg: dirtyFields.weight ? weight.weightKg : undefined,
                localDate: dirtyFields.localDate ? localDate : undefined,
            }),
        { weightKg: 'weight', capturedAt: 'localDate' },
    );

    useNavigateBackOnSuccess(isSuccess);

    return (
        <FormProvider {...form}>
            <ImportFields />
            <SubmitButton label={t('correction.submit')} onPress={submitForm} />
            <UnsavedChangesGuard hasChanges={isDirty && !isSuccess} />
        </FormProvider>
    );
}
