import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildGpx, buildSummitClimb, importSegments } from '../core/src/gpx/test/gpxFixtures';

const climb = buildSummitClimb();
const overviewRoute = { ...importSegments([climb]).route, id: 'test-route', path: [], track: null };
const directory = mkdtempSync(path.join(tmpdir(), 'puncak-track-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runScript(xml: string, options: string[] = []) {
    const routesPath = path.join(directory, 'routes.json');
    const gpxPath = path.join(directory, 'track.gpx');
    writeFileSync(routesPath, JSON.stringify([overviewRoute]));
    writeFileSync(gpxPath, xml);
    const script = ['--import', 'tsx', path.join(__dirname, 'addRouteTrack.ts')];
    const { status, stderr } = spawnSync(
        process.execPath,
        [...script, 'test-route', gpxPath, '--routes', routesPath, ...options],
        { encoding: 'utf8' },
    );
    return { status, stderr, route: JSON.parse(readFileSync(routesPath, 'utf8'))[0] };
}

describe('content:track', () => {
    it("writes the path with the file's credit", () => {
        const header = '<metadata><copyright author="Park office"/></metadata>';
        const { route } = runScript(buildGpx([climb], { header }));

        expect(route.path).toHaveLength(81);
        expect(route.track.credit).toBe('Park office');
    });

    it('asks for --credit when the file states none', () => {
        expect(runScript(buildGpx([climb])).stderr).toContain('pass --credit');
    });

    it('leaves the routes unchanged for a track that misses a checkpoint', () => {
        expect(runScript(buildGpx([climb.slice(20)]), ['--credit', 'Sari'])).toEqual({
            status: 1,
            stderr: expect.stringContaining('Trailhead (2,000 m)'),
            route: overviewRoute,
        });
    });
});
