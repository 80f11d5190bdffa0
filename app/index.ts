import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/App';
import { GoogleRouteMap } from './src/components/GoogleRouteMap/GoogleRouteMap';
import { createChatService } from './src/services/chat.adapter';
import { createDeviceService } from './src/services/device.adapter';
import { createEncryptionService } from './src/services/encryption.adapter';
import { createGpxFileService } from './src/services/gpxFile.adapter';
import { createLocationService } from './src/services/location.adapter';
import { createNetworkService } from './src/services/network.adapter';
import type { Services } from './src/services/services';
import { createWeatherService } from './src/services/weather.adapter';

const services: Services = {
    chat: createChatService({ baseUrl: process.env.EXPO_PUBLIC_API_URL || undefined }),
    device: createDeviceService(),
    encryption: createEncryptionService(SecureStore),
    gpxFile: createGpxFileService(),
    location: createLocationService(),
    network: createNetworkService(),
    storage: AsyncStorage,
    weather: createWeatherService({
        baseUrl: process.env.EXPO_PUBLIC_WEATHER_URL || undefined,
        apiKey: process.env.EXPO_PUBLIC_WEATHER_API_KEY || undefined,
    }),
};

// A Google map without a key crashes natively, so it is supplied only when the build has one.
const hasMapsKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
const mapComponent = hasMapsKey ? GoogleRouteMap : null;

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, mapComponent }));
