import type { CalendarDate, TimeZone } from '../time';

export const DIFFICULTIES = ['easy', 'moderate', 'hard', 'expert'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export interface Coordinate {
    lat: number;
    lon: number;
}

export type LatLon = [lat: number, lon: number];

export interface Mountain extends Coordinate {
    id: string;
    /** Without the "Gunung" prefix. */
    name: string;
    province: string;
    elevationM: number;
    difficulty: Difficulty;
    description: string;
    /** One or two words for the mountain's best-known feature. */
    highlight: string;
    /** Path of a bundled image, relative to the app's image directory. */
    imageUrl: string;
    timeZone: TimeZone;
    summitNote: string | null;
    authority: string;
    /** Inclusive month range (1–12) of the dry season. */
    season: { fromMonth: number; toMonth: number };
    /** Months (1–12) in which the mountain is closed in most years. */
    usualClosureMonths: number[];
    /** Dated second-hand reports, never the current status. */
    closureReports: string[];
    /** The entry of `closureReports` with no reported reopening, and the routes it covers. */
    unresolvedClosure: { report: string; routeIds: string[] } | null;
    hazards: string[];
    /** Last reported alert level (1–4); null when no level is published for the mountain. */
    lastKnownAlertLevel: { level: number; asOf: CalendarDate } | null;
}

export const CHECKPOINT_KINDS = [
    'trailhead',
    'basecamp',
    'gate',
    'post',
    'junction',
    'landmark',
    'water',
    'camp',
    'hazard',
    'crater_rim',
    'secondary_summit',
    'summit',
] as const;
export type CheckpointKind = (typeof CHECKPOINT_KINDS)[number];

export interface Checkpoint extends Coordinate {
    name: string;
    kind: CheckpointKind;
    /** Null only on a route imported from a file without elevation. */
    elevationM: number | null;
    /** Distance along the route from the trailhead. */
    distanceKm: number;
    /** Null means unknown. */
    hasWater: boolean | null;
}

/** `unknown` never means "not required"; `reported` comes from an unofficial source. */
export type PermitRequirement = 'required' | 'reported' | 'recommended' | 'unknown';

export type ProfilePoint = [distanceKm: number, elevationM: number];

export interface RouteTrack {
    /** Indexes into `path` at which a new line starts after a gap in the recording. */
    breakIndexes: number[];
    /** Empty when the file had no elevation. */
    profile: ProfilePoint[];
    /** Attribution to display with the line. */
    credit: string | null;
}

export interface Route {
    id: string;
    mountainId: string;
    name: string;
    trailheadName: string;
    /** One way, uphill, as are `gainM` and `estMinutes`. */
    distanceKm: number;
    gainM: number;
    estMinutes: number | null;
    path: LatLon[];
    permitNote: string;
    /** Null on an imported route. */
    difficulty: Difficulty | null;
    healthCertificate: PermitRequirement;
    guide: PermitRequirement;
    reachesSummit: boolean;
    /** Name of the last checkpoint that hikers were reported to be allowed to reach. */
    reportedAccessLimit: string | null;
    note: string | null;
    /** In walking order; at least the start and the end. */
    checkpoints: Checkpoint[];
    /** Null when `path` is an overview line between checkpoints. */
    track: RouteTrack | null;
}

export interface GearItem {
    id: string;
    name: string;
    essential: boolean;
    category: string;
    /** One short line for a checklist row. */
    summary: string;
    purpose: string;
    /** One tip per line. */
    howToChoose: string;
    weightRange: string;
    care: string;
    imageUrl: string;
}

export interface TopicSection {
    heading: string;
    /** Paragraphs are separated by a blank line. */
    body: string;
    list?: { isOrdered: boolean; items: string[] };
    /** An "act now" instruction. */
    callout?: { title: string; text: string };
}

export interface Topic {
    id: string;
    title: string;
    category: string;
    /** One short line for a list row. */
    summary: string;
    introduction: string;
    sections: TopicSection[];
    tags: string[];
    relatedTopicIds: string[];
    relatedGearIds: string[];
    imageUrl: string;
}

export interface ContentLink {
    type: 'topic' | 'mountain' | 'gear';
    id: string;
}
