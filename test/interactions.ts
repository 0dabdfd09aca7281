import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export function getButton(name: string | RegExp) {
    return screen.getByRole('button', { name });
}

/** Presses a control, then lets the validation and requests that it starts settle. */
export async function pressControl(
    role: 'button' | 'radio' | 'switch' | 'tab',
    name: string | RegExp,
) {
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

/** Opens the picker of the DateField with label and selects date, which is YYYY-MM-DD. */
export async function selectDate(label: string, date: string) {
    await pressButton(new RegExp(`^${label}`));
    fireEvent.changeText(screen.getByPlaceholderText('YYYY-MM-DD'), date);
}

export function fireGesture(testId: string, events: object[] = []) {
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
}
