import type { Services } from '../../services/services';
import type { AppStore } from '../createStore';
import { allDataDeleted } from '../rootReducer';
import { CollectionRepository } from './CollectionRepository';
import { collections } from './collections';
import { saveStatusChanged, selectHasSaveError, unreadableRecordsFound } from './storage.slice';

export interface Persistence {
    /** Stores every unsaved change. A failure sets `hasSaveError` instead of rejecting. */
    saveChanges(): Promise<void>;
    /** Empties storage and the state, then deletes the key and exported files. Rejects on failure. */
    deleteAllData(): Promise<void>;
}

/** Loads the stored records into `store`, then stores each later change. */
export async function createPersistence(store: AppStore, services: Services): Promise<Persistence> {
    const { storage, encryption, gpxFile } = services;
    const repositories = collections.map(
        (collection) => new CollectionRepository(collection, services),
    );
    let queue: Promise<unknown> = Promise.resolve();

    /** Runs tasks one at a time, so writes reach storage in order. */
    function enqueue(task: () => Promise<void>): Promise<void> {
        const result = queue.then(task);
        queue = Promise.allSettled([result]);
        return result;
    }

    async function restoreState(): Promise<void> {
        const keys = await storage.getAllKeys();
        let unreadableRecordCount = 0;
        for (const repository of repositories) {
            store.dispatch(repository.collection.restore(await repository.load(keys)));
            unreadableRecordCount += repository.unreadableRecordCount;
        }
        store.dispatch(unreadableRecordsFound(unreadableRecordCount));
    }

    async function saveChanges(): Promise<void> {
        const state = store.getState();
        const changes = repositories.flatMap((repository) =>
            repository.listChanges(repository.collection.select(state)),
        );
        let hasSaveError = false;
        for (const saveChange of changes) {
            try {
                await saveChange();
            } catch {
                // The record still differs from storage, so the next call writes it again.
                hasSaveError = true;
            }
        }
        if (hasSaveError !== selectHasSaveError(store.getState())) {
            store.dispatch(saveStatusChanged({ hasSaveError }));
        }
    }

    async function deleteAllData(): Promise<void> {
        await storage.multiRemove(await storage.getAllKeys());
        repositories.forEach((repository) => repository.reset());
        store.dispatch(allDataDeleted());
        await encryption.deleteKey();
        gpxFile.deleteSharedFiles();
    }

    await restoreState();
    store.subscribe(() => void enqueue(saveChanges));
    return {
        saveChanges: () => enqueue(saveChanges),
        deleteAllData: () => enqueue(deleteAllData),
    };
}
