import { MAX_GPX_FILE_BYTES } from '@puncak/core';
import { screen } from '@testing-library/react-native';
import {
    buildGpx,
    buildSummitClimb,
    importSegments,
    wrapGpx,
} from '../../../../core/src/gpx/test/gpxFixtures';
import { openMountain } from '../../../test/openMountain';
import { pressButton, renderApp, restartApp, typeText } from '../../../test/renderApp';
import { routeImported } from '../../store/importedRoutes/importedRoutes.slice';

const climb = buildSummitClimb('prau');
const climbWithoutElevation = climb.map((point) => ({ ...point, elevationM: null }));

function buildFile(segment = climb) {
    return { name: 'Prau via Dieng #2.GPX', text: buildGpx([segment], { name: 'Guide track' }) };
}

/** Opens the import screen of Prau, where the picker returns `file` or is cancelled. */
async function renderImport(file = null, actions = []) {
    const services = await renderApp({ actions });
    await openMountain('Prau');
    if (file) {
        services.gpxFile.queueFile(file);
    }
    await pressButton(/^Add route from GPX/);
    return services;
}

async function readStoredRoutes({ storage }) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('route/'));
    return Promise.all(keys.map(async (key) => JSON.parse(await storage.getItem(key)).data));
}

describe('choosing a file', () => {
    it('offers the picker again after a cancellation', async () => {
        const services = await renderImport();
        services.gpxFile.queueFile(buildFile());
        await pressButton('Choose a GPX file');

        expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Guide track');
    });

    it('shows progress while the file is read', async () => {
        await renderImport({ ...buildFile(), readText: () => new Promise(() => {}) });

        expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen();
    });

    it.each([
        ['is not GPX', { text: '%PDF-1.7' }, /This is not a GPX file/],
        ['has only a waypoint', { text: wrapGpx('<wpt lat="1" lon="1"/>') }, /has no route/],
        ['has a bad coordinate', { text: wrapGpx('<wpt lat="91" lon="1"/>') }, /latitude is "91"/],
        ['is over 20 MB', { sizeBytes: MAX_GPX_FILE_BYTES + 1 }, /over 20 MB/],
        ['cannot be read', { readText: () => Promise.reject(new Error('EIO')) }, /not be opened/],
    ])('names the cause and saves nothing when the file %s', async (_, overrides, expectedText) => {
        const services = await renderImport({ ...buildFile(), ...overrides });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(await readStoredRoutes(services)).toEqual([]);
    });
});

describe('the preview', () => {
    it('shows the time and gain', async () => {
        await renderImport(buildFile());

        expect(screen.getByText('3:40')).toBeOnTheScreen();
        expect(screen.getByText('1,000 m')).toBeOnTheScreen();
    });

    it.each([
        ['Cut at the turning point', [...climb, ...[...climb].reverse()]],
        ['Reversed', [...climb].reverse()],
    ])('shows the notice "%s"', async (expectedTitle, segment) => {
        await renderImport(buildFile(segment));

        expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    it('asks before discarding a typed name', async () => {
        await renderImport(buildFile());
        await typeText('Route name', 'Sunrise line');
        await pressButton('Back');

        expect(screen.getByText('Discard this route?')).toBeOnTheScreen();
    });
});

describe('saving', () => {
    it('lists the route under its edited name after a restart', async () => {
        const services = await renderImport(buildFile());
        await typeText('Route name', ' Sunrise line ');
        await pressButton('Save route');
        await restartApp(services);
        await openMountain('Prau');

        expect(screen.getByText('Sunrise line')).toBeOnTheScreen();
    });

    it('refuses an empty name', async () => {
        const services = await renderImport(buildFile());
        await typeText('Route name', ' ');
        await pressButton('Save route');

        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
        expect(await readStoredRoutes(services)).toEqual([]);
    });

    it('requires the gain for a file without elevation', async () => {
        await renderImport(buildFile(climbWithoutElevation));
        await pressButton('Save route');

        expect(screen.getByText(/in digits only/)).toBeOnTheScreen();
    });

    it('stores the gain that the hiker entered', async () => {
        const services = await renderImport(buildFile(climbWithoutElevation));
        await typeText('Total climb in metres', '850');
        await pressButton('Save route');

        expect(await readStoredRoutes(services)).toMatchObject([{ gainM: 850 }]);
    });

    it('moves the route and its typed name to the nearest mountain', async () => {
        const services = await renderImport(buildFile(buildSummitClimb('lawu')));
        await typeText('Route name', 'Sunrise line');
        await pressButton('Add to Lawu instead');
        await pressButton('Save route');

        expect(await readStoredRoutes(services)).toMatchObject([{ mountainId: 'lawu' }]);
        expect(screen.getByText('Sunrise line')).toBeOnTheScreen();
    });

    it('is disabled with a reason when the storage limit is reached', async () => {
        const { route } = importSegments([buildSummitClimb('lawu')], 'lawu');
        const track = { ...route.track, credit: 'x'.repeat(3_000_000) };
        await renderImport(buildFile(), [routeImported({ ...route, track })]);

        expect(screen.getByText(/no room for another imported route/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'No room to save' })).toBeDisabled();
    });
});
