import {
    getMountain,
    routes,
    type Checkpoint,
    type PermitRequirement,
    type Route,
    type RouteTrack,
} from '../content';

const REQUIREMENTS_BY_STRICTNESS: PermitRequirement[] = ['required', 'reported', 'recommended'];

const CERTIFICATE_NOTES: Record<PermitRequirement, string> = {
    required: 'This mountain requires a health certificate.',
    reported: 'This mountain is reported to require a health certificate.',
    recommended: 'A health certificate is recommended on this mountain.',
    unknown: 'Ask whether you need a health certificate.',
};

/** The part of an imported route that comes from the file and the hiker. */
export type ImportedRouteFields = Pick<
    Route,
    'id' | 'mountainId' | 'name' | 'distanceKm' | 'gainM' | 'path' | 'reachesSummit' | 'checkpoints'
> & { track: RouteTrack };

export type ImportedRoute = Route & ImportedRouteFields;

export function getBundledRoutes(mountainId: string): Route[] {
    return routes.filter((route) => route.mountainId === mountainId);
}

/** The checkpoints beyond which hikers were reported not to be allowed. */
export function getAccessLimits(mountainId: string): Checkpoint[] {
    return getBundledRoutes(mountainId).flatMap(({ checkpoints, reportedAccessLimit }) =>
        checkpoints.filter(({ name }) => name === reportedAccessLimit),
    );
}

function findStrictest(requirements: PermitRequirement[]): PermitRequirement {
    return REQUIREMENTS_BY_STRICTNESS.find((level) => requirements.includes(level)) ?? 'unknown';
}

/** A file says nothing about permits, so the strictest rule of the mountain's trails applies. */
export function applyMountainRules(fields: ImportedRouteFields): ImportedRoute {
    const { mountainId, checkpoints } = fields;
    const mountain = getMountain(mountainId);
    const bundledRoutes = getBundledRoutes(mountainId);
    const healthCertificate = findStrictest(bundledRoutes.map((route) => route.healthCertificate));
    const limitNames = getAccessLimits(mountainId).map(({ name }) => name);
    const crossedLimit = checkpoints.slice(1, -1).find(({ name }) => limitNames.includes(name));
    return {
        ...fields,
        trailheadName: checkpoints[0]?.name ?? mountain.name,
        estMinutes: null,
        difficulty: null,
        permitNote: `A GPX file does not show whether a trail is open or permitted. Confirm with ${mountain.authority}. ${CERTIFICATE_NOTES[healthCertificate]}`,
        healthCertificate,
        guide: findStrictest(bundledRoutes.map((route) => route.guide)),
        reportedAccessLimit: crossedLimit?.name ?? null,
        note:
            limitNames.length > 0
                ? `Access on ${mountain.name} was last reported to end at ${limitNames.join(' and ')}. Confirm the limit for this line before you go.`
                : null,
    };
}
