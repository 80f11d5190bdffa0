import { mountains, routes, type Checkpoint, type Mountain, type Route } from '../../content';
import { estimatePlanningMinutes } from '../../route';
import { formatKilometers, formatMeters } from '../../text';
import { formatDate, formatDuration, formatMonth } from '../../time';
import type { Passage } from './types';

interface Section {
    heading: string;
    /** Absent facts are null or false. */
    lines: (string | null | false)[];
}

function formatCheckpoints(checkpoints: Checkpoint[]): string {
    return checkpoints
        .map(({ name, distanceKm }) => `${name} (at ${formatKilometers(distanceKm)})`)
        .join(', ');
}

function listRouteSections(route: Route): Section[] {
    const { name, checkpoints, reportedAccessLimit } = route;
    const duration = formatDuration(estimatePlanningMinutes(route));
    const waterPoints = checkpoints.filter(({ hasWater }) => hasWater);
    const camps = checkpoints.filter(({ kind }) => kind === 'camp');
    return [
        {
            heading: `${name}: distance and time`,
            lines: [
                `The route starts at ${route.trailheadName}. One way, it is ${formatKilometers(route.distanceKm)} with ${formatMeters(route.gainM)} of climbing. Allow about ${duration} hours up, with breaks.`,
                route.difficulty && `It is rated ${route.difficulty}.`,
                !route.reachesSummit && 'It does not reach the summit.',
                reportedAccessLimit &&
                    `At the last report, hikers could go only as far as ${reportedAccessLimit}.`,
                route.note,
            ],
        },
        {
            heading: `${name}: water and camps`,
            lines: [
                waterPoints.length > 0
                    ? `Water is reported at ${formatCheckpoints(waterPoints)}. Sources can run dry, so ask at the basecamp.`
                    : 'No water source is recorded on this route, so carry all that you need.',
                camps.length > 0 && `Camps: ${formatCheckpoints(camps)}.`,
            ],
        },
        { heading: `${name}: permit`, lines: [route.permitNote] },
    ];
}

function listMountainSections(mountain: Mountain): Section[] {
    const { name, season, usualClosureMonths, lastKnownAlertLevel: alert } = mountain;
    const mountainRoutes = routes.filter(({ mountainId }) => mountainId === mountain.id);
    return [
        {
            heading: 'Overview',
            lines: [
                `${name} is in ${mountain.province}. Its height is ${formatMeters(mountain.elevationM)} and its difficulty is ${mountain.difficulty}.`,
                mountain.description,
                mountain.summitNote,
                `Routes: ${mountainRoutes.map((route) => route.name).join(', ')}.`,
            ],
        },
        {
            heading: 'Season and closures',
            lines: [
                `The dry season, the best time to climb, is ${formatMonth(season.fromMonth)} to ${formatMonth(season.toMonth)}.`,
                usualClosureMonths.length > 0 &&
                    `In most years it is closed in ${usualClosureMonths.map(formatMonth).join(', ')}.`,
                ...mountain.closureReports,
                `This is not the current status. Confirm that it is open with: ${mountain.authority}.`,
            ],
        },
        {
            heading: 'Hazards',
            lines: [
                ...mountain.hazards,
                alert &&
                    `The volcano alert level was ${alert.level} of 4 on ${formatDate(alert.asOf, 'withYear')}. Check the current level on MAGMA Indonesia.`,
            ],
        },
        ...mountainRoutes.flatMap(listRouteSections),
    ];
}

export function listMountainPassages(): Passage[] {
    return mountains.flatMap((mountain) =>
        listMountainSections(mountain).map(({ heading, lines }): Passage => ({
            link: { type: 'mountain', id: mountain.id },
            title: mountain.name,
            heading,
            text: lines.filter(Boolean).join('\n'),
        })),
    );
}
