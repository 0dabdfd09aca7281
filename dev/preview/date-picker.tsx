import { type ReactNode, useState } from 'react';

import type { DatePickerProps } from '@/services/services';

const DIALOG_STYLE = {
    colorScheme: 'dark',
    border: 0,
    borderRadius: 24,
    padding: 20,
    font: '16px system-ui',
} as const;
const CONTROL_STYLE = {
    display: 'block',
    boxSizing: 'border-box',
    width: 240,
    height: 48,
    marginTop: 12,
    padding: '0 16px',
    border: 0,
    borderRadius: 24,
    font: 'inherit',
} as const;

function showModal(dialog: HTMLDialogElement | null): void {
    dialog?.showModal();
}

export function DatePicker(props: DatePickerProps): ReactNode {
    const { label, date, maximumDate, onChange, onClose } = props;
    const [selectedDate, setSelectedDate] = useState(date);

    function confirmDate(): void {
        onChange(selectedDate);
        onClose();
    }

    return (
        <dialog ref={showModal} style={DIALOG_STYLE} onClose={onClose}>
            <form action={confirmDate}>
                <label>
                    {label}
                    <input
                        type="date"
                        value={selectedDate}
                        max={maximumDate}
                        required
                        style={CONTROL_STYLE}
                        onChange={(event) => setSelectedDate(event.target.value)}
                    />
                </label>
                <button style={CONTROL_STYLE}>Done</button>
            </form>
        </dialog>
    );
}
