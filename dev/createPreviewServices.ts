import { createChatService } from '@puncak/app/src/services/chat.adapter';
import { createEncryptionService } from '@puncak/app/src/services/encryption.adapter';
import type { Services } from '@puncak/app/src/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBrowserDeviceService } from './services/fakeDevice';
import { createFakeChatService } from './services/fakeChat';
import { createBrowserGpxFileService } from './services/fakeGpxFile';
import { createFakeKeyStore } from './services/fakeKeyStore';
import { createFakeLocationService } from './services/fakeLocation';
import { createFakeNetworkService } from './services/fakeNetwork';
import { createFaultyStorage } from './services/fakeStorage';
import { createFakeWeatherService } from './services/fakeWeather';

const DEFAULT_API_PORT = '3000';

/** Selects each stand-in's state from the query parameters of the preview's `url`. */
export function createPreviewServices({ hostname, searchParams }: URL): Services {
    const isOffline = searchParams.get('network') === 'offline';
    const chatScenario = searchParams.get('chat');
    const apiUrl = `http://${hostname}:${searchParams.get('apiPort') ?? DEFAULT_API_PORT}`;

    return {
        chat: chatScenario
            ? createFakeChatService(chatScenario)
            : createChatService({ baseUrl: apiUrl }),
        device: createBrowserDeviceService(),
        encryption: createEncryptionService(createFakeKeyStore(window.localStorage)),
        gpxFile: createBrowserGpxFileService(),
        location: createFakeLocationService(searchParams.get('location')),
        network: createFakeNetworkService({ isOffline }),
        storage: createFaultyStorage(AsyncStorage, searchParams.get('storage')),
        weather: createFakeWeatherService(isOffline ? 'error' : searchParams.get('weather')),
    };
}
