import type { HealthAnswer } from '@puncak/core';
import {
    HEALTH_CONDITION_IDS,
    HEALTH_QUESTION_IDS,
    mountains,
    tripScheduleSchema,
} from '@puncak/core';
import * as v from 'valibot';
import type { EncryptionService } from '../../services/encryption.service';
import type { StoredCollection } from '../persistence/StoredCollection';
import type { StoredTrip } from './trips.slice';
import { tripsRestored } from './trips.slice';

const healthSchema = v.object({
    answers: v.object(v.entriesFromList(HEALTH_QUESTION_IDS, v.boolean())),
    hasCertificate: v.boolean(),
    conditions: v.array(v.picklist(HEALTH_CONDITION_IDS)),
    notes: v.string(),
    evaluatedAt: v.string(),
});

const recordSchema = v.object({
    id: v.string(),
    name: v.string(),
    mountainId: v.picklist(mountains.map(({ id }) => id)),
    routeId: v.string(),
    date: v.pipe(v.string(), v.isoDate()),
    createdAt: v.string(),
    schedule: tripScheduleSchema,
    gear: v.object({
        checkedItemIds: v.array(v.string()),
        customItems: v.array(
            v.object({ id: v.string(), name: v.string(), essential: v.boolean() }),
        ),
    }),
    encryptedHealth: v.nullable(v.string()),
    isHealthSubmitted: v.boolean(),
});

/** Resolves to null if `ciphertext` cannot be decrypted or validated. */
async function decryptHealth(
    ciphertext: string,
    encryption: EncryptionService,
): Promise<HealthAnswer | null> {
    try {
        return v.parse(healthSchema, JSON.parse(await encryption.decrypt(ciphertext)));
    } catch {
        return null;
    }
}

export const tripsCollection: StoredCollection<StoredTrip> = {
    name: 'trip',
    select: (state) => state.trips,
    restore: tripsRestored,
    async encode({ health, unreadableHealth, ...trip }, encryption) {
        const encryptedHealth = health
            ? await encryption.encrypt(JSON.stringify(health))
            : unreadableHealth;
        return { ...trip, encryptedHealth };
    },
    async decode(data, encryption) {
        const { encryptedHealth, ...trip } = v.parse(recordSchema, data);
        const health = encryptedHealth ? await decryptHealth(encryptedHealth, encryption) : null;
        return { ...trip, health, unreadableHealth: health ? null : encryptedHealth };
    },
};
