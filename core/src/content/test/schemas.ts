import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { CHECKPOINT_KINDS, DIFFICULTIES } from '../types';
import type { GearItem, Mountain, Route, Topic } from '../types';

const IMAGE_DIRECTORY = join(__dirname, '../../../../app/assets/images');
const MAX_SUMMARY_LENGTH = 30;

function createRangeSchema(min: number, max: number) {
    return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const idSchema = v.pipe(v.string(), v.slug());
const textSchema = v.pipe(
    v.string(),
    v.nonEmpty(),
    // Hermes stores a string with any non-ASCII character at two bytes per character.
    v.regex(/^[^‘’“”]*$/, 'Expected straight quotes'),
);
const sentenceSchema = v.pipe(textSchema, v.regex(/[.?!]"?$/, 'Expected a complete sentence'));
const summarySchema = v.pipe(textSchema, v.maxLength(MAX_SUMMARY_LENGTH));
const imageUrlSchema = v.pipe(
    v.string(),
    v.endsWith('.webp'),
    v.check((path) => existsSync(join(IMAGE_DIRECTORY, path)), 'Expected a bundled image'),
);
const monthSchema = v.pipe(createRangeSchema(1, 12), v.integer());
const permitRequirementSchema = v.picklist(['required', 'reported', 'recommended', 'unknown']);

// The bounding box and the highest point of Indonesia.
const latSchema = createRangeSchema(-11, 6);
const lonSchema = createRangeSchema(95, 141);
const elevationSchema = createRangeSchema(0, 4884);

export const mountainSchema: v.GenericSchema<Mountain> = v.strictObject({
    id: idSchema,
    name: textSchema,
    province: textSchema,
    elevationM: elevationSchema,
    difficulty: v.picklist(DIFFICULTIES),
    description: sentenceSchema,
    highlight: v.pipe(textSchema, v.regex(/^\S+( \S+)?$/, 'Expected one or two words')),
    lat: latSchema,
    lon: lonSchema,
    imageUrl: imageUrlSchema,
    timeZone: v.picklist(['WIB', 'WITA']),
    summitNote: v.nullable(sentenceSchema),
    authority: textSchema,
    season: v.strictObject({ fromMonth: monthSchema, toMonth: monthSchema }),
    usualClosureMonths: v.array(monthSchema),
    closureReports: v.pipe(v.array(sentenceSchema), v.nonEmpty()),
    unresolvedClosure: v.nullable(
        v.strictObject({
            report: v.pipe(sentenceSchema, v.regex(/\b20\d\d\b/, 'Expected a year')),
            routeIds: v.pipe(v.array(idSchema), v.nonEmpty()),
        }),
    ),
    hazards: v.pipe(v.array(sentenceSchema), v.nonEmpty()),
    lastKnownAlertLevel: v.nullable(
        v.strictObject({ level: v.picklist([1, 2, 3, 4]), asOf: v.pipe(v.string(), v.isoDate()) }),
    ),
});

const checkpointSchema = v.strictObject({
    name: textSchema,
    kind: v.picklist(CHECKPOINT_KINDS),
    lat: latSchema,
    lon: lonSchema,
    elevationM: elevationSchema,
    distanceKm: v.number(),
    hasWater: v.nullable(v.boolean()),
});

export const routeSchema: v.GenericSchema<Route> = v.strictObject({
    id: idSchema,
    mountainId: idSchema,
    name: textSchema,
    trailheadName: textSchema,
    distanceKm: createRangeSchema(1, 30),
    gainM: createRangeSchema(100, 3500),
    estMinutes: v.nullable(createRangeSchema(60, 24 * 60)),
    path: v.pipe(v.array(v.strictTuple([latSchema, lonSchema])), v.minLength(2)),
    permitNote: sentenceSchema,
    difficulty: v.picklist(DIFFICULTIES),
    healthCertificate: permitRequirementSchema,
    guide: permitRequirementSchema,
    reachesSummit: v.boolean(),
    reportedAccessLimit: v.nullable(textSchema),
    note: v.nullable(sentenceSchema),
    checkpoints: v.pipe(v.array(checkpointSchema), v.minLength(2)),
    track: v.nullable(
        v.strictObject({
            breakIndexes: v.array(v.number()),
            profile: v.array(v.strictTuple([v.number(), elevationSchema])),
            credit: v.nullable(textSchema),
        }),
    ),
});

export const gearItemSchema: v.GenericSchema<GearItem> = v.strictObject({
    id: idSchema,
    name: textSchema,
    essential: v.boolean(),
    category: textSchema,
    summary: summarySchema,
    purpose: sentenceSchema,
    howToChoose: v.pipe(sentenceSchema, v.regex(/^.+(\n.+){2,}$/, 'Expected three or more lines')),
    weightRange: v.pipe(v.string(), v.regex(/^[\d.]+–[\d.]+ k?g(\/day)?$/)),
    care: sentenceSchema,
    imageUrl: imageUrlSchema,
});

const sectionSchema = v.strictObject({
    heading: textSchema,
    body: textSchema,
    list: v.optional(
        v.strictObject({
            isOrdered: v.boolean(),
            items: v.pipe(v.array(textSchema), v.minLength(2)),
        }),
    ),
    callout: v.optional(v.strictObject({ title: textSchema, text: sentenceSchema })),
});

export const topicSchema: v.GenericSchema<Topic> = v.strictObject({
    id: idSchema,
    title: textSchema,
    category: textSchema,
    summary: summarySchema,
    introduction: sentenceSchema,
    sections: v.pipe(v.array(sectionSchema), v.minLength(4)),
    tags: v.pipe(v.array(textSchema), v.nonEmpty()),
    relatedTopicIds: v.pipe(v.array(idSchema), v.nonEmpty()),
    relatedGearIds: v.pipe(v.array(idSchema), v.nonEmpty()),
    imageUrl: imageUrlSchema,
});

/** Returns one "path: message" line per issue, so that a failed test names the field. */
export function listSchemaIssues(schema: v.GenericSchema, value: unknown): string[] {
    const { issues = [] } = v.safeParse(schema, value);
    return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}
