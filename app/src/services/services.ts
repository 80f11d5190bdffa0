import type { ChatService } from './chat.service';
import type { DeviceService } from './device.service';
import type { EncryptionService } from './encryption.service';
import type { GpxFileService } from './gpxFile.service';
import type { LocationService } from './location.service';
import type { NetworkService } from './network.service';
import type { StorageService } from './storage.service';
import type { WeatherService } from './weather.service';

/** Everything that an entry point supplies to the app. */
export interface Services {
    chat: ChatService;
    device: DeviceService;
    encryption: EncryptionService;
    gpxFile: GpxFileService;
    location: LocationService;
    network: NetworkService;
    storage: StorageService;
    weather: WeatherService;
}
