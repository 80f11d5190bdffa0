import { parseGpx } from '@puncak/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildSummitClimb, importSegments } from '../../../../../core/src/gpx/test/gpxFixtures';
import { buildReadyTrip } from '../../../../test/buildTrip';
import { openMountain } from '../../../../test/openMountain';
import { openStore } from '../../../../test/openStore';
import {
    advanceTime,
    pressButton,
    renderApp,
    restartApp,
    typeText,
} from '../../../../test/renderApp';
import { routeImported } from '../../../store/importedRoutes/importedRoutes.slice';

const { route } = importSegments([buildSummitClimb('prau')], 'prau');
const importAction = routeImported({ ...route, name: 'Guide track' });
const trip = buildReadyTrip({ name: 'Sunrise hike', routeId: importAction.payload.id });

async function renderTrails(trips = []) {
    const services = await renderApp({ actions: [importAction], trips });
    await openMountain('Prau');
    return services;
}

describe('export', () => {
    it('shares an imported route as a track', async () => {
        const { gpxFile } = await renderTrails();
        await pressButton('Export GPX');

        expect(gpxFile.sharedFiles[0].name).toBe('Prau-Guide-track.gpx');
        expect(parseGpx(gpxFile.sharedFiles[0].text).segments[0]).toHaveLength(81);
    });

    it('shares an overview route without a track', async () => {
        const { gpxFile } = await renderTrails();
        fireEvent.press(screen.getAllByRole('button', { name: 'Export checkpoints' })[0]);
        await advanceTime();

        expect(parseGpx(gpxFile.sharedFiles[0].text).segments).toEqual([]);
    });

    it('reports a failure', async () => {
        const { gpxFile } = await renderTrails();
        jest.spyOn(gpxFile, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
        await pressButton('Export GPX');

        expect(screen.getByText('The file could not be shared. Try again.')).toBeOnTheScreen();
    });
});

it('offers rename and delete only on the imported route', async () => {
    await renderTrails();

    expect(screen.getAllByRole('button', { name: /^(Rename|Delete) / })).toHaveLength(2);
});

it('keeps a new name after a restart', async () => {
    const services = await renderTrails();
    await pressButton('Rename Guide track');
    await typeText('Route name', 'Pos 1 & 2 <air>');
    await pressButton('Save name');
    await restartApp(services);
    await openMountain('Prau');

    expect(screen.getByText('Pos 1 & 2 <air>')).toBeOnTheScreen();
});

describe('deleting a route that a trip uses', () => {
    it('names the trip first', async () => {
        await renderTrails([trip]);
        await pressButton('Delete Guide track');

        expect(screen.getByText(/used by “Sunrise hike” on .*10 Jul/)).toBeOnTheScreen();
    });

    it('removes the route and keeps the trip with its answers', async () => {
        const services = await renderTrails([trip]);
        await pressButton('Delete Guide track');
        await pressButton('Delete route');
        const { importedRoutes, trips } = (await openStore(services)).store.getState();

        expect(importedRoutes).toEqual({});
        expect(trips[trip.id]).toEqual(trip);
    });
});
