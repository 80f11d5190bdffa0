import { chatCollection } from '../chat/chat.collection';
import { emergencyContactCollection } from '../emergencyContact/emergencyContact.collection';
import { importedRoutesCollection } from '../importedRoutes/importedRoutes.collection';
import { mapCollection } from '../map/map.collection';
import { tripsCollection } from '../trips/trips.collection';
import { weatherCollection } from '../weather/weather.collection';
import type { StoredCollection } from './StoredCollection';

/** In write order: a route is stored before a trip that uses it, and the cache last. */
export const collections: StoredCollection<unknown>[] = [
    importedRoutesCollection,
    tripsCollection,
    emergencyContactCollection,
    chatCollection,
    mapCollection,
    weatherCollection,
];
