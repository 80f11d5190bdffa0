import { getMountain } from '@puncak/core';
import { buildSummitClimb, importSegments } from '../../../../core/src/gpx/test/gpxFixtures';
import { buildHealth, buildTrip } from '../../../test/buildTrip';
import { createTestServices } from '../../../test/createTestServices';
import { openStore } from '../../../test/openStore';
import { threadCleared } from '../chat/chat.slice';
import { askQuestion } from '../chat/chat.thunks';
import { emergencyContactChanged } from '../emergencyContact/emergencyContact.slice';
import { routeDeleted, routeImported } from '../importedRoutes/importedRoutes.slice';
import { routeViewed } from '../map/map.slice';
import {
    customItemAdded,
    gearItemToggled,
    tripCreated,
    tripDeleted,
    tripEdited,
} from '../trips/trips.slice';
import { submitHealth } from '../trips/trips.thunks';
import { requestForecast } from '../weather/weather.thunks';

const tripId = 'trip-1';
const importAction = routeImported(importSegments([buildSummitClimb()]).route);
const routeId = importAction.payload.id;
const FIVE_ESSENTIAL_IDS = ['backpack', 'hiking-boots', 'rain-jacket', 'headlamp', 'whistle'];

const dispatchAction =
    (action) =>
    ({ store }) =>
        store.dispatch(action);

/** One hiker's history; each step runs on the result of the earlier ones. */
const STEPS = [
    ['importing a route', dispatchAction(importAction)],
    [
        'creating a trip',
        dispatchAction(
            tripCreated(
                buildTrip({ gear: { checkedItemIds: FIVE_ESSENTIAL_IDS, customItems: [] } }),
            ),
        ),
    ],
    [
        'adding an item',
        dispatchAction(
            customItemAdded({ tripId, item: { id: 'c', name: 'Inhaler', essential: true } }),
        ),
    ],
    ['submitting health answers', dispatchAction(submitHealth(tripId, buildHealth()))],
    ['changing the route', dispatchAction(tripEdited({ tripId, routeId, date: '2027-08-01' }))],
    ['unticking below the minimum', dispatchAction(gearItemToggled({ tripId, itemId: 'whistle' }))],
    ['viewing a route', dispatchAction(routeViewed(routeId))],
    ['receiving a forecast', dispatchAction(requestForecast(getMountain('prau'), 'daily'))],
    [
        'saving a contact',
        dispatchAction(emergencyContactChanged({ name: 'Ayu', phoneNumber: '+628123456789' })),
    ],
    ['reporting an emergency in chat', dispatchAction(askQuestion('my friend is unconscious'))],
    ['clearing the chat', dispatchAction(threadCleared())],
    ['deleting a route that a trip uses', dispatchAction(routeDeleted({ routeId }))],
    ['deleting a trip', dispatchAction(tripDeleted({ tripId }))],
    ['deleting all data', ({ persistence }) => persistence.deleteAllData().catch(() => undefined)],
];

/** Lets `allowedWriteCount` writes through, and rejects every later one. */
function limitWrites(storage, allowedWriteCount) {
    let writeCount = 0;
    for (const methodName of ['setItem', 'multiRemove']) {
        const write = storage[methodName];
        jest.spyOn(storage, methodName).mockImplementation((...args) =>
            writeCount++ < allowedWriteCount
                ? write(...args)
                : Promise.reject(new Error('disk full')),
        );
    }
}

async function runStep(context, run) {
    const result = run(context);
    await jest.advanceTimersByTimeAsync(2000);
    await result;
    await context.persistence.saveChanges();
}

async function interruptStep(stepIndex, allowedWriteCount) {
    const context = await openStore(createTestServices());
    for (const [, run] of STEPS.slice(0, stepIndex)) {
        await runStep(context, run);
    }
    const stateBefore = context.store.getState();
    limitWrites(context.services.storage, allowedWriteCount);
    await runStep(context, STEPS[stepIndex][1]);
    return { ...context, stateBefore };
}

async function restoreState(services) {
    return (await openStore(services)).store.getState();
}

afterEach(() => jest.restoreAllMocks());

describe.each(STEPS.map(([name], index) => [name, index]))('%s', (_name, stepIndex) => {
    it('restarts in the earlier state when storage stops before the first write', async () => {
        const { services, stateBefore } = await interruptStep(stepIndex, 0);

        expect(await restoreState(services)).toEqual(stateBefore);
    });

    it('restarts in the later state when storage stops after the first write', async () => {
        const { services, store } = await interruptStep(stepIndex, 1);

        expect(await restoreState(services)).toEqual(store.getState());
    });
});
