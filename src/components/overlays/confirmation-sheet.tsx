import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { ErrorNotice } from '@/components/feedback/error-notice';
import { Text } from '@/components/primitives/text';

import { Sheet } from './sheet';

const styles = StyleSheet.create((theme) => ({
    message: { marginBottom: theme.space(2) },
}));

interface ConfirmationSheetProps {
    isOpen: boolean;
    title: string;
    /** Names the consequence. */
    message: string;
    confirmLabel: string;
    confirmVariant?: 'destructive' | 'primary';
    cancelLabel?: string;
    /** The action cannot be cancelled once it runs, and its error shows only in this sheet. */
    isPending?: boolean;
    error?: unknown;
    onConfirm(): void;
    onClose(): void;
}

export function ConfirmationSheet({
    isOpen,
    title,
    message,
    confirmLabel,
    confirmVariant = 'destructive',
    cancelLabel,
    isPending,
    error,
    onConfirm,
    onClose,
}: ConfirmationSheetProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet title={title} isOpen={isOpen} isLocked={isPending} onClose={onClose}>
            <Text color="secondaryText" style={styles.message}>
                {message}
            </Text>
            <ErrorNotice error={error} />
            <Button
                label={confirmLabel}
                variant={confirmVariant}
                isPending={isPending}
                onPress={onConfirm}
            />
            <Button
                label={cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                isDisabled={isPending}
                onPress={onClose}
            />
        </Sheet>
    );
}
