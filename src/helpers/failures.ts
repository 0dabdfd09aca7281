import type { FailureReason } from '@/api/types';
import { i18n } from '@/locale';

const SCANNER_FAULTS = [
    'scanner_offline',
    'scanner_unpaired',
    'unstable_weight',
    'capture_failed',
] as const;

function isScannerFault(reason: FailureReason): reason is (typeof SCANNER_FAULTS)[number] {
    return SCANNER_FAULTS.some((fault) => fault === reason);
}

/** Returns a failure's cause as a title, and its remedy, which differs for an import. */
export function describeFailure(
    reason: FailureReason,
    isImport: boolean,
): { title: string; message: string } {
    return {
        title: i18n.t(`capture:failures.${reason}.title`),
        message:
            isImport && !isScannerFault(reason)
                ? i18n.t(`capture:failures.${reason}.importMessage`)
                : i18n.t(`capture:failures.${reason}.message`),
    };
}
