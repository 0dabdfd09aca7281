import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDatePicker, IosDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
    label: 'Birth date',
    date: '1990-06-12',
    maximumDate: '2008-01-01',
    onChange: jest.fn(),
    onClose: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('the iOS picker reports the local date of its wheels on Done', () => {
    render(<IosDatePicker {...props} />);

    fireEvent(
        screen.UNSAFE_getByType(DateTimePicker),
        'valueChange',
        {},
        new Date(1985, 0, 31, 23),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onChange.mock.calls).toEqual([['1985-01-31']]);
});

test('the Android dialog opens at local midnight of the date', () => {
    render(<AndroidDatePicker {...props} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
        expect.objectContaining({ value: new Date(1990, 5, 12) }),
    );
});

test('the Android dialog offers dates before 1970', () => {
    render(<AndroidDatePicker {...props} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
        expect.objectContaining({ minimumDate: new Date(1900, 0, 1) }),
    );
});

test('the Android dialog does not reopen when its callbacks change', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
