import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Presses a control, then lets the validation and requests that it starts settle. */
export async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
    fireEvent.press(screen.getByRole(role, { name }));
    await act(() => jest.advanceTimersByTimeAsync(50));
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export function pressTab(name: string) {
    return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export async function fillField(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await act(() => jest.advanceTimersByTimeAsync(0));
}
