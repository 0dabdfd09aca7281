const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** Directories of src/, highest layer first. A directory imports from no higher layer. */
const LAYERS = [
    ['routes'],
    ['screens'],
    ['components', 'hooks', 'viewer'],
    ['queries', 'session', 'sync'],
    ['api', 'services', 'stores', 'helpers', 'locale', 'theme'],
];

const getSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(getSourcePath),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map(getSourcePath),
}));

module.exports = defineConfig([
    globalIgnores(['server', '**/dist', '**/.expo', 'src/viewer/generated', '**/expo-env.d.ts']),
    expoConfig,
    prettierConfig,
    {
        files: ['**/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
            'no-restricted-imports': [
                'error',
                {
                    name: 'lucide-react-native',
                    allowTypeImports: true,
                    message: 'The index bundles every icon; import lucide-react-native/icons/NAME.',
                },
            ],
        },
    },
    {
        files: ['src/**/*.ts', 'src/**/*.tsx'],
        ignores: ['**/*.test.*'],
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            'no-restricted-properties': [
                'error',
                {
                    object: 'router',
                    property: 'push',
                    message: 'A double tap pushes the screen twice; call router.navigate.',
                },
            ],
            'import/no-restricted-paths': [
                'error',
                { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
            ],
        },
    },
    {
        // The dev entry evaluates one of two modules, which a static import cannot do.
        files: ['dev/index.ts'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        // Playwright reads a fixture's dependencies from its first parameter's object pattern.
        files: ['test/e2e/**'],
        rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
    },
]);
