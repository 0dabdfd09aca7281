import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { Text } from '@/components/primitives/text';
import { useIsOffline } from '@/session/hooks';

const styles = StyleSheet.create((theme) => ({
    container: { gap: theme.space(3), marginTop: 'auto', paddingTop: theme.space(2) },
}));

interface SubmitButtonProps {
    label: string;
    onPress(): void;
    variant?: 'primary' | 'destructive';
    requiresConnection?: boolean;
}

/** The end of a form inside a FormProvider: the request's error, then the button. */
export function SubmitButton({
    label,
    onPress,
    variant,
    requiresConnection = true,
}: SubmitButtonProps): ReactNode {
    const { t } = useTranslation();
    const { errors, isSubmitting } = useFormState();
    const isOffline = useIsOffline() && requiresConnection;
    const errorMessage = errors.root?.message;
    return (
        <View style={styles.container}>
            {errorMessage !== undefined && <Notice severity="error" message={errorMessage} />}
            {isOffline && errorMessage === undefined && (
                <Text variant="caption" color="secondaryText" isCentered>
                    {t('needsConnection')}
                </Text>
            )}
            <Button
                label={label}
                variant={variant}
                isDisabled={isOffline}
                isPending={isSubmitting}
                onPress={onPress}
            />
        </View>
    );
}
