import {
    buildRecording,
    buildSummitClimb,
    importSegments,
} from '../../../../core/src/gpx/test/gpxFixtures';
import { buildTrip } from '../../../test/buildTrip';
import { openStore } from '../../../test/openStore';
import { selectUnreadableRecordCount } from '../persistence/storage.slice';
import { tripCreated } from '../trips/trips.slice';
import { routeImported, selectImportedRoutes } from './importedRoutes.slice';

const { route } = importSegments([buildSummitClimb()]);

async function storeActions(actions) {
    const { store, persistence, services } = await openStore();
    actions.forEach((action) => store.dispatch(action));
    await persistence.saveChanges();
    return services;
}

async function restoreState(services) {
    return (await openStore(services)).store.getState();
}

describe('importedRoutesCollection', () => {
    it('restores a 100,000-point recording beside the trips', async () => {
        const action = routeImported(importSegments([buildRecording(100_000)]).route);
        const state = await restoreState(await storeActions([action, tripCreated(buildTrip())]));

        expect(selectImportedRoutes(state)).toEqual([action.payload]);
        expect(Object.keys(state.trips)).toEqual(['trip-1']);
    });

    it('restores routes in import order', async () => {
        const actions = ['C', 'A', 'B'].map((name) => {
            jest.advanceTimersByTime(1000);
            return routeImported({ ...route, name });
        });
        const state = await restoreState(await storeActions(actions));

        expect(selectImportedRoutes(state).map(({ name }) => name)).toEqual(['C', 'A', 'B']);
    });

    it('reports an invalid record and restores the others', async () => {
        const services = await storeActions([routeImported(route)]);
        await services.storage.setItem('route/invalid', '{"version":1,"data":{"pathDeltas":[1]}}');
        const state = await restoreState(services);

        expect(selectImportedRoutes(state)).toHaveLength(1);
        expect(selectUnreadableRecordCount(state)).toBe(1);
    });
});
