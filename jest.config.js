const iosPreset = require('jest-expo/ios/jest-preset');

// West of Greenwich, a date that is parsed as UTC shows as the previous day.
process.env.TZ = 'America/Los_Angeles';

/** Dependencies that publish ES modules or JSX, which Babel must transform for Jest. */
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@?expo',
    '@gorhom',
    '@kingstinct',
    '@shopify/flash-list',
    'lucide-react-native',
    'standard-navigation',
    'd3-',
    'internmap',
];

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src', '<rootDir>/dev'],
        testMatch: ['**/*.test.ts?(x)'],
        resolver: 'react-native-worklets/jest/resolver',
        moduleNameMapper: {
            '^@/(.*)$': '<rootDir>/src/$1',
            '^@assets/(.*)$': '<rootDir>/assets/$1',
            '^@test/(.*)$': '<rootDir>/test/$1',
        },
        transform: { '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
        setupFiles: ['react-native-gesture-handler/jestSetup', 'react-native-unistyles/mocks'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    };
}

module.exports = {
    projects: ['ios', 'android'].map(createProject),
    // The first screen test of a cold run transforms the whole app.
    testTimeout: 180_000,
};
