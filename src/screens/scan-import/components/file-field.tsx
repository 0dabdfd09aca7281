import FileBox from 'lucide-react-native/icons/file-box';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Spinner } from '@/components/feedback/spinner';
import { FieldFrame } from '@/components/forms/field-frame';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { useServices } from '@/services/context';
import type { PickedFile } from '@/services/files';

const KILOBYTE = 1_000;
const MEGABYTE = 1_000_000;

const styles = StyleSheet.create((theme) => ({
    picker: {
        alignItems: 'center',
        padding: theme.space(5),
        borderWidth: 2,
        borderRadius: theme.radius.smallCard,
        backgroundColor: theme.colors.card,
        variants: {
            state: {
                empty: { borderStyle: 'dashed', borderColor: theme.colors.border },
                chosen: { borderStyle: 'solid', borderColor: theme.colors.control },
                invalid: { borderStyle: 'solid', borderColor: theme.colors.dangerText },
            },
        },
    },
    icon: {
        width: theme.size.button,
        height: theme.size.button,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: theme.space(3),
        borderRadius: theme.radius.pill,
        variants: {
            state: {
                empty: { backgroundColor: theme.colors.accent },
                chosen: { backgroundColor: theme.colors.accent },
                invalid: { backgroundColor: theme.colors.danger },
            },
        },
    },
}));

interface FileValues {
    file: PickedFile | null;
}

/** The `file` field of the enclosing FormProvider. A picked file is validated at once. */
export function FileField(): ReactNode {
    const { t } = useTranslation('imports');
    const { fileExchange } = useServices();
    const form = useFormContext<FileValues>();
    const { field, fieldState } = useController<FileValues, 'file'>({ name: 'file' });
    const [isPicking, setIsPicking] = useState(false);
    const file = field.value;
    const validState = file ? 'chosen' : 'empty';
    styles.useVariants({ state: fieldState.invalid ? 'invalid' : validState });

    async function pickFile(): Promise<void> {
        setIsPicking(true);
        try {
            const pickedFile = await fileExchange.pickFile();
            if (pickedFile) {
                field.onChange(pickedFile);
                await form.trigger('file');
            }
        } catch {
            form.setError('file', { message: t('validation.fileUnreadable') });
        } finally {
            setIsPicking(false);
        }
    }

    function formatSize(sizeBytes: number): string {
        return sizeBytes < MEGABYTE
            ? t('file.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
            : t('file.megabytes', { size: Math.round(sizeBytes / MEGABYTE) });
    }

    return (
        <FieldFrame label={t('file.label')} errorMessage={fieldState.error?.message}>
            <Touchable disabled={isPicking} onPress={pickFile} style={styles.picker}>
                <View aria-hidden style={styles.icon}>
                    {isPicking ? (
                        <Spinner color="onAccent" />
                    ) : (
                        <Icon icon={file ? FileBox : FileUp} color="onAccent" size={24} />
                    )}
                </View>
                <Text variant="label" isCentered numberOfLines={1} ellipsizeMode="middle">
                    {file?.name ?? t('file.choose')}
                </Text>
                <Text variant="caption" color="secondaryText" isCentered>
                    {file ? formatSize(file.sizeBytes) : t('file.formats')}
                </Text>
            </Touchable>
        </FieldFrame>
    );
}
