const { existsSync, readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.{test,perf}.*', '**/test/**', 'e2e/**'];
const SCREENS_DIRECTORY = 'app/src/screens';

const screenNames = existsSync(SCREENS_DIRECTORY) ? readdirSync(SCREENS_DIRECTORY) : [];
const toAppPaths = (...directories) => directories.map((directory) => `app/src/${directory}`);

const importZones = [
    { target: 'core', from: ['app', 'api', 'dev'] },
    { target: 'app', from: ['api', 'dev'] },
    { target: 'api', from: ['app', 'dev'] },
    {
        target: toAppPaths('components', 'hooks', 'providers', 'store', 'services', 'theme'),
        from: SCREENS_DIRECTORY,
    },
    { target: toAppPaths('store', 'services'), from: toAppPaths('components', 'hooks') },
    { target: toAppPaths('services'), from: toAppPaths('store', 'providers') },
    ...screenNames.map((name) => ({
        target: `${SCREENS_DIRECTORY}/${name}`,
        from: SCREENS_DIRECTORY,
        except: [`./${name}`],
    })),
];

module.exports = defineConfig([
    { ignores: ['**/dist', '**/.expo', 'app/ios', 'app/android', 'test-results'] },
    expoConfig,
    {
        files: ['**/*.{ts,tsx}'],
        extends: [typescript.configs.recommended],
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
            '@typescript-eslint/no-empty-object-type': [
                'error',
                { allowInterfaces: 'with-single-extends' },
            ],
            '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|webp)$'] }],
            'no-nested-ternary': 'error',
            // The compiler reports these faults, without parsing every dependency again.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['{core,app,api}/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
    },
    {
        files: ['core/src/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
                    message: 'core has no clock: take the current time as a parameter.',
                },
            ],
        },
    },
    {
        files: ['app/src/**'],
        ignores: [...TEST_FILES, 'app/src/services/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: [{ group: ['*.adapter'], message: 'Entry points choose adapters.' }] },
            ],
        },
    },
    {
        files: TEST_FILES,
        rules: {
            '@typescript-eslint/no-non-null-assertion': 'off',
            '@typescript-eslint/no-require-imports': 'off',
        },
    },
]);
