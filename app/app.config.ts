import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'id.puncak.app';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && apiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release, got "${apiUrl}"`);
}

const config: ExpoConfig = {
    name: 'Puncak',
    slug: 'puncak',
    scheme: 'puncak',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        infoPlist: {
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            backgroundColor: '#1A3440',
        },
        blockedPermissions: [
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/splash.png',
                imageWidth: 128,
                backgroundColor: '#E4ECEA',
                dark: { image: './assets/splash.png', backgroundColor: '#0C181D' },
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Puncak shows your position on the route map and on the emergency card.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                // App Store review rejects a build that links this API without a description.
                motionUsagePermission: 'Puncak does not record your motion or fitness activity.',
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
        hasMapsKey: {
            android: Boolean(androidGoogleMapsApiKey),
            ios: Boolean(iosGoogleMapsApiKey),
        },
    },
};

export default config;
