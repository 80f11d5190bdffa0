import type { UnknownAction } from '@reduxjs/toolkit';
import type { EncryptionService } from '../../services/encryption.service';
import type { RootState } from '../rootReducer';

/** Describes how a part of the state is stored, as one record per id. */
export interface StoredCollection<Value> {
    /** The storage key prefix. Neither it nor a record id contains "/". */
    name: string;
    /** A record is written when its value changes by reference, and removed when its id is gone. */
    select(state: RootState): Record<string, Value>;
    /** Returns JSON data, or a promise of it. */
    encode(value: Value, encryption: EncryptionService): unknown;
    /** Throws for invalid `data`, which is then reported and left untouched. */
    decode(data: unknown, encryption: EncryptionService): Value | Promise<Value>;
    /** Creates the action that loads the decoded records at launch. */
    restore(records: Record<string, Value>): UnknownAction;
    /**
     * Combines a record that has become readable again with the one written in the meantime.
     * Without it, the newer record is used.
     */
    merge?(older: Value, newer: Value): Value;
}
