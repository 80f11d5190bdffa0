import type { EmergencyContact } from '@puncak/core';
import { emergencyContactSchema } from '@puncak/core';
import * as v from 'valibot';
import type { StoredCollection } from '../persistence/StoredCollection';
import { emergencyContactChanged, selectEmergencyContact } from './emergencyContact.slice';

export const emergencyContactCollection: StoredCollection<EmergencyContact> = {
    name: 'emergencyContact',
    select(state): Record<string, EmergencyContact> {
        const contact = selectEmergencyContact(state);
        return contact ? { primary: contact } : {};
    },
    encode: (contact) => contact,
    decode: (data) => v.parse(emergencyContactSchema, data),
    restore: ({ primary }) => emergencyContactChanged(primary ?? null),
};
