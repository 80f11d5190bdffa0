// Tests of other device time zones mock the offset; the rest must not depend on the machine's.
process.env.TZ = 'UTC';

const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    '@mdi/font',
    'immer',
    'react-redux',
    '@reduxjs/toolkit',
];

function createNodeProject(displayName, testMatch) {
    const tsconfig = {
        module: 'commonjs',
        target: 'ES2022',
        esModuleInterop: true,
        experimentalDecorators: true,
        isolatedModules: true,
    };
    return {
        displayName,
        testMatch,
        testEnvironment: 'node',
        transform: { '\\.ts$': ['ts-jest', { tsconfig, diagnostics: false }] },
    };
}

function createNativeProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: 'app',
        testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
        testPathIgnorePatterns: ['\\.http\\.test\\.ts$'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    };
}

module.exports = {
    testTimeout: 60_000,
    workerIdleMemoryLimit: '1500MB',
    projects: [
        createNodeProject('core', ['<rootDir>/{core,scripts}/**/*.test.ts']),
        createNodeProject('api', ['<rootDir>/{api,dev}/**/*.test.ts']),
        // HTTP adapters need real sockets, which the native presets replace with mocks.
        createNodeProject('http', ['<rootDir>/app/**/*.http.test.ts']),
        createNativeProject('ios'),
        createNativeProject('android'),
    ],
};
