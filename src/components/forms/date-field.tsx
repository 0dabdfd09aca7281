import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { getCurrentDate } from '@/helpers/dates';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/services/context';

import { FieldFrame } from './field-frame';
import { InputBox } from './input-box';

const styles = StyleSheet.create((theme) => ({
    value: { flex: 1, paddingHorizontal: theme.space(3.5) },
    icon: { paddingHorizontal: theme.space(3) },
}));

interface DateFieldProps {
    /** A field of the enclosing FormProvider that holds YYYY-MM-DD or an empty string. */
    name: string;
    label: string;
    /** Where the picker opens while the field is empty. */
    initialDate?: string;
}

/** A date up to today, chosen in the system's picker. */
export function DateField({
    name,
    label,
    initialDate = getCurrentDate(),
}: DateFieldProps): ReactNode {
    const { t } = useTranslation();
    const { DatePicker } = useServices();
    const { formatDate } = useFormatter();
    const { field, fieldState } = useController<Record<string, string>>({ name });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const dateText = field.value ? formatDate(field.value, 'long') : t('form.chooseDate');

    function openPicker(): void {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    }

    return (
        <FieldFrame label={label} errorMessage={fieldState.error?.message}>
            <Touchable
                aria-label={`${label}: ${dateText}`}
                accessibilityHint={fieldState.error?.message}
                onPress={openPicker}
            >
                <InputBox isFocused={isPickerOpen} isInvalid={fieldState.invalid}>
                    <Text color={field.value ? 'text' : 'secondaryText'} style={styles.value}>
                        {dateText}
                    </Text>
                    <View style={styles.icon}>
                        <Icon icon={Calendar} color="secondaryText" />
                    </View>
                </InputBox>
            </Touchable>
            {isPickerOpen && (
                <DatePicker
                    label={label}
                    date={field.value || initialDate}
                    maximumDate={getCurrentDate()}
                    onChange={field.onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </FieldFrame>
    );
}
