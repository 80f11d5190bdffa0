import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { GpxError, fitTrackToRoute, parseGpx, type Route } from '@puncak/core';
import { format, resolveConfig } from 'prettier';

const USAGE =
    'usage: npm run content:track -- <routeId> <file.gpx> [--credit <text>] [--routes <routes.json>]';
const DEFAULT_ROUTES_PATH = path.join(__dirname, '../core/content/routes.json');

async function writeRoutes(routesPath: string, routes: Route[]): Promise<void> {
    // Prettier keeps an object expanded only when its input is.
    const json = JSON.stringify(routes, null, 4);
    const config = await resolveConfig(DEFAULT_ROUTES_PATH);
    await writeFile(routesPath, await format(json, { ...config, parser: 'json' }));
}

async function addRouteTrack(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            credit: { type: 'string' },
            routes: { type: 'string', default: DEFAULT_ROUTES_PATH },
        },
    });
    const [routeId, gpxPath] = positionals;
    if (!routeId || !gpxPath || positionals.length > 2) {
        throw new Error(USAGE);
    }
    const routes: Route[] = JSON.parse(await readFile(values.routes, 'utf8'));
    const route = routes.find(({ id }) => id === routeId);
    if (!route) {
        throw new Error(`routeId "${routeId}" is not in the bundled routes`);
    }

    const document = parseGpx(await readFile(gpxPath, 'utf8'));
    const credit = values.credit ?? document.credit;
    const fittedRoute = fitTrackToRoute(route, document.segments, credit);
    if (!credit) {
        throw new Error(`"${gpxPath}" states no copyright or author; pass --credit <text>`);
    }
    await writeRoutes(
        values.routes,
        routes.map((candidate) => (candidate === route ? fittedRoute : candidate)),
    );
    console.log(`${routeId}: wrote ${fittedRoute.path.length} points with credit "${credit}"`);
}

addRouteTrack().catch((error: Error) => {
    console.error(error.message);
    if (error instanceof GpxError && error.detail) {
        console.error(error.detail);
    }
    process.exitCode = 1;
});
