import { useTranslation } from 'react-i18next';

import { getErrorMessage, getFieldErrorMessages, hasErrorCode } from '@/api/errors';
import { describeFailure } from '@/helpers/failures';
import { convertToDisplayValue } from '@/helpers/units';
import { useFormatter } from '@/hooks/use-formatter';
import { useUnits } from '@/queries/profile';
import { useScanImport } from '@/queries/scan-import';
import { useScans } from '@/queries/scans';
import type { PickedFile } from '@/services/files';

interface FailedImport {
    values: { file: PickedFile | null; weight: string; localDate: string };
    message: string;
    /** The failed scan that the server keeps, or null when the upload itself failed. */
    storedScanId: string | null;
}

/** Returns the input and the cause of a failed import. A relaunch forgets only its file. */
export function useFailedImport(scanId: string | undefined): FailedImport | null {
    const { t } = useTranslation('imports');
    const { formatValue } = useFormatter();
    const units = useUnits();
    const { upload: latestUpload } = useScanImport();
    const scan = useScans().data?.find(({ id }) => id === scanId);

    function formatWeightInput(weightKg: number): string {
        return formatValue(convertToDisplayValue(weightKg, 'mass', units), 'weight');
    }

    const upload = latestUpload?.scanId === scanId ? latestUpload : null;
    const typedValues = upload && {
        file: hasErrorCode(upload.error, 'upload_interrupted') ? null : upload.input.file,
        weight:
            upload.input.weightUnits === units
                ? upload.input.weightText
                : formatWeightInput(upload.input.weightKg),
        localDate: upload.input.localDate,
    };

    if (scan?.failureReason && scan.weightKg !== null) {
        const weight = formatWeightInput(scan.weightKg);
        return {
            values: typedValues ?? { file: null, weight, localDate: scan.localDate },
            message: t('failure', describeFailure(scan.failureReason, true)),
            storedScanId: scan.id,
        };
    }
    if (typedValues && upload.status === 'failed') {
        const [fieldMessage] = Object.values(getFieldErrorMessages(upload.error));
        const message = fieldMessage ?? getErrorMessage(upload.error);
        return { values: typedValues, message, storedScanId: null };
    }
    return null;
}
