import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, Text, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { formatIsoDate } from '@/helpers/dates';

import type { DatePickerProps } from '../services';

/** Without a minimum, the Android dialog moves any earlier selection to 1 January 1970. */
const ANDROID_MINIMUM_DATE = '1900-01-01';

const styles = StyleSheet.create((theme, runtime) => ({
    backdrop: { flex: 1, backgroundColor: theme.colors.backdrop },
    sheet: { backgroundColor: theme.colors.card, paddingBottom: runtime.insets.bottom },
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: theme.space(5) },
    title: { ...theme.typography.label, flex: 1, color: theme.colors.text },
    doneButton: { padding: theme.space(5) },
    doneLabel: { ...theme.typography.label, color: theme.colors.accentText },
    picker: { alignSelf: 'center' },
}));

/** Returns local midnight. `new Date(date)` is UTC midnight, the previous day in the Americas. */
function parseDate(date: string): Date {
    return dayjs(date).toDate();
}

export function IosDatePicker(props: DatePickerProps): ReactNode {
    const { label, date, maximumDate, onChange, onClose } = props;
    const { t } = useTranslation();
    const { rt: runtime } = useUnistyles();
    const [selectedDate, setSelectedDate] = useState(() => parseDate(date));

    function confirmDate(): void {
        onChange(formatIsoDate(selectedDate));
        onClose();
    }

    return (
        <Modal transparent animationType="fade" onRequestClose={onClose}>
            <Pressable
                role="button"
                aria-label={t('actions.cancel')}
                style={styles.backdrop}
                onPress={onClose}
            />
            <View style={styles.sheet}>
                <View style={styles.header}>
                    <Text role="heading" style={styles.title}>
                        {label}
                    </Text>
                    <Pressable role="button" style={styles.doneButton} onPress={confirmDate}>
                        <Text style={styles.doneLabel}>{t('actions.done')}</Text>
                    </Pressable>
                </View>
                <DateTimePicker
                    mode="date"
                    display="spinner"
                    themeVariant={runtime.themeName}
                    style={styles.picker}
                    value={selectedDate}
                    maximumDate={parseDate(maximumDate)}
                    onValueChange={(_event, value) => setSelectedDate(value)}
                />
            </View>
        </Modal>
    );
}

export function AndroidDatePicker(props: DatePickerProps): ReactNode {
    const { date, maximumDate, onChange, onClose } = props;

    // The component form of the dialog resets the user's selection on each render.
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'date',
            value: parseDate(date),
            minimumDate: parseDate(ANDROID_MINIMUM_DATE),
            maximumDate: parseDate(maximumDate),
            onValueChange: (_event, value) => {
                onChange(formatIsoDate(value));
                onClose();
            },
            onDismiss: onClose,
        }),
    );

    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss('date');
    }, []);

    return null;
}
