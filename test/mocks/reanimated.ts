// Animations finish at once. The library's mock lacks useReducedMotion.
jest.mock('react-native-reanimated', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));

// Instantiating the mock keeps expo-router's testing library from replacing it with its own.
jest.requireMock('react-native-reanimated');
