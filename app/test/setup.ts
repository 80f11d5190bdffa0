import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
    ...require('react-native-reanimated/mock'),
    useReducedMotion: () => false,
}));
jest.mock('react-native-safe-area-context', () => {
    const safeAreaMock = require('react-native-safe-area-context/jest/mock').default;
    return { ...safeAreaMock, initialWindowMetrics: null };
});
jest.mock('react-native-maps', () => require('./reactNativeMapsMock'));
jest.mock('expo-crypto', () => require('./expoCryptoMock'));

beforeEach(() => {
    // 09:00 WIB on Wednesday, 7 July 2027.
    jest.useFakeTimers({ now: Date.parse('2027-07-07T02:00:00Z') });
});

// react-native-modal calls the deprecated InteractionManager, which warns once per test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
    if (!String(message).startsWith('InteractionManager has been deprecated')) {
        printWarning(message, ...details);
    }
};
