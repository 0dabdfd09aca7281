import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/services';

/** An input with the placeholder YYYY-MM-DD. A complete date up to maximumDate closes it. */
export function FakeDatePicker({ maximumDate, onChange, onClose }: DatePickerProps): ReactNode {
    function handleChangeText(text: string): void {
        if (/^\d{4}-\d{2}-\d{2}$/.test(text) && text <= maximumDate) {
            onChange(text);
            onClose();
        }
    }

    return <TextInput placeholder="YYYY-MM-DD" onChangeText={handleChangeText} />;
}
