import { createStore } from '../src/store/createStore';
import { createPersistence } from '../src/store/persistence/createPersistence';
import { createTestServices } from './createTestServices';

/** Opens a restored store without rendering. Pass the same `services` again for a restart. */
export async function openStore(services = createTestServices()) {
    const store = createStore(services);
    const persistence = await createPersistence(store, services);
    return { store, persistence, services };
}
