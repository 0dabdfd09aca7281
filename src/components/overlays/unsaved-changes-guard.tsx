import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './confirmation-sheet';

/** Asks before a back button or swipe leaves a screen while hasChanges is true. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

    function discardChanges(): void {
        setBlockedAction(null);
        if (blockedAction) {
            navigation.dispatch(blockedAction);
        }
    }

    return (
        <ConfirmationSheet
            isOpen={blockedAction !== null}
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            onConfirm={discardChanges}
            onClose={() => setBlockedAction(null)}
        />
    );
}
