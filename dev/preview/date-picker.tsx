import type { ChangeEvent, ReactNode } from 'react';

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

    function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
        if (target.validity.valid) {
            onChange(target.value);
        }
    }

    return (
        <dialog ref={showModal} style={DIALOG_STYLE} onClose={onClose}>
            <label>
                {label}
                <input
                    type="date"
                    defaultValue={date}
                    min="1900-01-01"
                    max={maximumDate}
                    required
                    style={CONTROL_STYLE}
                    onChange={handleChange}
                />
            </label>
            <button type="button" style={CONTROL_STYLE} onClick={onClose}>
                Done
            </button>
        </dialog>
    );
}
