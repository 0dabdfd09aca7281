import '@/theme';
import '@/locale';

jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    ...jest.requireActual('./mocks/bottom-sheet'),
}));

// FlashList renders only the rows that fit its measured size, which is zero under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
