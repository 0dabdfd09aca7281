import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/primitives/text';
import { useDroppedEdit } from '@/queries/scan-edits';

/** Reports a queued edit that the server refused, on whichever screen is open. */
export function DroppedEditSheet(): ReactNode {
    const { t } = useTranslation();
    const { message, dismissMessage } = useDroppedEdit();
    return (
        <Sheet title={t('droppedEdit')} isOpen={message !== null} onClose={dismissMessage}>
            <Text color="secondaryText">{message}</Text>
            <Button label={t('actions.ok')} onPress={dismissMessage} />
        </Sheet>
    );
}
