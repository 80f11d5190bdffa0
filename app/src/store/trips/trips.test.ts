import { gearItems, getReadiness, HEALTH_CONDITION_IDS, HEALTH_QUESTION_IDS } from '@puncak/core';
import fc from 'fast-check';
import { buildHealth, buildReadyTrip, buildTrip } from '../../../test/buildTrip';
import { openStore } from '../../../test/openStore';
import * as actions from './trips.slice';
import { submitHealth } from './trips.thunks';

const tripId = 'trip-1';

async function applyActions(trip, ...tripActions) {
    const { store } = await openStore();
    [actions.tripCreated(trip), ...tripActions].forEach((action) => store.dispatch(action));
    return store.getState().trips[tripId];
}

const toggleBackpack = actions.gearItemToggled({ tripId, itemId: 'backpack' });

it('needs a new health submission after the gear check has failed', async () => {
    const trip = await applyActions(buildReadyTrip(), toggleBackpack, toggleBackpack);

    expect(getReadiness(trip)).toMatchObject({ healthResult: 'none', step: 'health' });
});

it('keeps the health answers after the gear check has failed', async () => {
    const trip = await applyActions(buildReadyTrip(), toggleBackpack);

    expect(trip.health).toEqual(buildHealth());
});

it('treats the deletion of a ticked custom essential as unticking it', async () => {
    const item = { id: 'custom', name: 'Inhaler', essential: true };

    const trip = await applyActions(
        buildReadyTrip(),
        actions.customItemAdded({ tripId, item }),
        toggleBackpack,
        actions.customItemDeleted({ tripId, itemId: 'custom' }),
    );

    expect(getReadiness(trip)).toMatchObject({ essentialCount: 5, step: 'gear' });
});

it('keeps gear and health when the route and date change', async () => {
    const edit = actions.tripEdited({ tripId, routeId: 'prau-dieng', date: '2027-08-01' });

    expect(getReadiness(await applyActions(buildReadyTrip(), edit)).step).toBe('ready');
});

it('clears the overnight stops when the route changes', async () => {
    const schedule = {
        pace: 'slow',
        overnightStops: [{ waypointIndex: 4, checkpointName: 'Sunrise Camp' }],
    };
    const edit = actions.tripEdited({ tripId, routeId: 'prau-dieng', date: '2027-07-10' });

    expect((await applyActions(buildTrip({ schedule }), edit)).schedule).toEqual({ pace: 'slow' });
});

describe('random actions', () => {
    const id = fc.constantFrom('a', 'b');
    const customId = fc.constantFrom('custom-1', 'custom-2');
    const essentialIds = gearItems.filter((item) => item.essential).map((item) => item.id);
    const itemId = fc.oneof(fc.constantFrom(...essentialIds.slice(3, 9), 'tent'), customId);
    const isRarelyTrue = fc.integer({ min: 0, max: 7 }).map((value) => value === 0);
    const healthInput = fc.record({
        answers: fc.record(
            Object.fromEntries(HEALTH_QUESTION_IDS.map((key) => [key, isRarelyTrue])),
        ),
        hasCertificate: fc.boolean(),
        conditions: fc.subarray([...HEALTH_CONDITION_IDS], { maxLength: 1 }),
        notes: fc.string({ unit: 'grapheme', maxLength: 5 }),
    });
    const customItem = fc.record({ id: customId, name: fc.string(), essential: fc.boolean() });
    const action = fc.oneof(
        { weight: 6, arbitrary: fc.record({ tripId: id, itemId }).map(actions.gearItemToggled) },
        { weight: 4, arbitrary: fc.tuple(id, healthInput).map((args) => submitHealth(...args)) },
        fc.record({ tripId: id, item: customItem }).map(actions.customItemAdded),
        fc.record({ tripId: id, itemId: customId }).map(actions.customItemDeleted),
        id.map((value) => actions.healthChanged({ tripId: value, health: null })),
        id.map((value) =>
            actions.tripEdited({ tripId: value, routeId: 'prau-wates', date: '2027-09-01' }),
        ),
        id.map((value) => actions.tripDeleted({ tripId: value })),
        id.map((value) => actions.tripCreated(buildReadyTrip({ id: value }))),
    );
    const actionLists = fc.array(action, { maxLength: 40, size: 'max' });
    const parameters = { seed: 20270710, numRuns: 150 };

    async function openStoreWithTrips() {
        const opened = await openStore();
        ['a', 'b'].forEach((value) =>
            opened.store.dispatch(actions.tripCreated(buildReadyTrip({ id: value }))),
        );
        return opened;
    }

    /** The Ready rule, written again without the code under test. */
    function meetsReadyRule({ gear, health }) {
        const customIds = gear.customItems.filter((item) => item.essential).map((item) => item.id);
        const checkedIds = [...essentialIds, ...customIds].filter((value) =>
            gear.checkedItemIds.includes(value),
        );
        const blockingIds = ['heartDisease', 'uncontrolledEpilepsy', 'pregnancy', 'recentSurgery'];
        return (
            checkedIds.length >= 6 &&
            health !== null &&
            !(
                health.answers.chestPain ||
                health.answers.fainting ||
                health.answers.breathlessAtRest
            ) &&
            !health.conditions.some((condition) => blockingIds.includes(condition))
        );
    }

    it('never reach Ready with fewer than 6 essentials or a failing health result', async () => {
        const property = fc.asyncProperty(actionLists, async (actionList) => {
            const { store } = await openStoreWithTrips();
            for (const nextAction of actionList) {
                store.dispatch(nextAction);
                const readyTrips = Object.values(store.getState().trips).filter(
                    (trip) => getReadiness(trip).step === 'ready',
                );
                expect(readyTrips.filter((trip) => !meetsReadyRule(trip))).toEqual([]);
            }
        });

        await fc.assert(property, parameters);
    });

    it('leave a state that a restart restores', async () => {
        const property = fc.asyncProperty(actionLists, async (actionList) => {
            const { store, persistence, services } = await openStoreWithTrips();
            for (const nextAction of actionList) {
                await store.dispatch(nextAction);
            }
            await persistence.saveChanges();

            const restarted = await openStore(services);

            expect(restarted.store.getState().trips).toEqual(store.getState().trips);
        });

        await fc.assert(property, parameters);
    });
});
