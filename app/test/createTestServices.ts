import { createFakeChatService } from '../../dev/services/fakeChat';
import { createFakeGpxFileService } from '../../dev/services/fakeGpxFile';
import { createFakeKeyStore } from '../../dev/services/fakeKeyStore';
import { createFakeLocationService } from '../../dev/services/fakeLocation';
import { createFakeNetworkService } from '../../dev/services/fakeNetwork';
import { createMemoryStorage } from '../../dev/services/fakeStorage';
import { createFakeWeatherService } from '../../dev/services/fakeWeather';
import { createEncryptionService } from '../src/services/encryption.adapter';

export function createTestServices(overrides = {}) {
    return {
        chat: createFakeChatService(),
        device: {
            openUrl: jest.fn().mockResolvedValue(undefined),
            shareText: jest.fn().mockResolvedValue(undefined),
            composeSms: jest.fn().mockResolvedValue(undefined),
            copyText: jest.fn().mockResolvedValue(undefined),
            playHaptic: jest.fn(),
        },
        encryption: createEncryptionService(createFakeKeyStore()),
        gpxFile: createFakeGpxFileService(),
        location: createFakeLocationService(),
        network: createFakeNetworkService(),
        storage: createMemoryStorage(),
        weather: createFakeWeatherService(),
        ...overrides,
    };
}
