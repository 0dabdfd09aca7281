import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet } from './sheet';
import { SheetUnderlay } from './sheet-underlay';

function createScreen(isSheetOpen: boolean) {
    return (
        <BottomSheetModalProvider>
            <SheetUnderlay>
                <Text>Scans</Text>
            </SheetUnderlay>
            <Sheet title="Delete scan" isOpen={isSheetOpen} onClose={jest.fn()} />
        </BottomSheetModalProvider>
    );
}

test('an open sheet hides the screen from screen readers', () => {
    render(createScreen(true));

    expect(screen.queryByText('Scans')).toBeNull();
});

test('closing the sheet exposes the screen again', () => {
    render(createScreen(true));

    screen.rerender(createScreen(false));

    expect(screen.getByText('Scans')).toBeOnTheScreen();
});
