import * as v from 'valibot';
import type { Services } from '../../services/services';
import type { StoredCollection } from './StoredCollection';

export const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });

interface SavedRecord<Value> {
    value: Value;
    /** Oldest first. More than one only if a record became readable after it was superseded. */
    keys: string[];
}

/**
 * Reads and writes the records of one collection under the keys `<name>/<id>`. An unreadable
 * record is never overwritten: a new value for its id goes to the same key with "/next" appended.
 */
export class CollectionRepository<Value> {
    private savedRecords = new Map<string, SavedRecord<Value>>();
    private unreadableKeys = new Set<string>();

    constructor(
        readonly collection: StoredCollection<Value>,
        private readonly services: Pick<Services, 'storage' | 'encryption'>,
    ) {}

    get unreadableRecordCount(): number {
        return this.unreadableKeys.size;
    }

    async load(allKeys: readonly string[]): Promise<Record<string, Value>> {
        const keys = allKeys.filter((key) => key.startsWith(`${this.collection.name}/`)).sort();
        // One read per key: a batch read fails as a whole when one value cannot be read.
        const values = await Promise.all(keys.map((key) => this.read(key)));

        const records: Record<string, Value> = {};
        keys.forEach((key, index) => {
            const [, id = ''] = key.split('/');
            const value = values[index];
            if (value === undefined) {
                this.unreadableKeys.add(key);
            } else {
                records[id] = this.addLoadedRecord(id, key, value);
            }
        });
        return records;
    }

    /** Returns one function per record that differs from storage; calling it stores the change. */
    listChanges(records: Record<string, Value>): (() => Promise<void>)[] {
        const removals = [...this.savedRecords]
            .filter(([id]) => !(id in records))
            .map(([id, saved]) => this.remove.bind(this, id, saved.keys));
        const writes = Object.entries(records)
            .filter(([id, value]) => this.savedRecords.get(id)?.value !== value)
            .map(([id, value]) => this.write.bind(this, id, value));
        // Removals go first, to free space on a full disk.
        return [...removals, ...writes];
    }

    /** Call after storage has been emptied. */
    reset(): void {
        this.savedRecords.clear();
        this.unreadableKeys.clear();
    }

    /** Resolves to undefined for a record that cannot be read, parsed or validated. */
    private async read(key: string): Promise<Value | undefined> {
        try {
            const text = await this.services.storage.getItem(key);
            const { data } = v.parse(envelopeSchema, JSON.parse(text ?? ''));
            return await this.collection.decode(data, this.services.encryption);
        } catch {
            return undefined;
        }
    }

    private addLoadedRecord(id: string, key: string, loadedValue: Value): Value {
        const older = this.savedRecords.get(id);
        const value = (older && this.collection.merge?.(older.value, loadedValue)) ?? loadedValue;
        this.savedRecords.set(id, { value, keys: [...(older?.keys ?? []), key] });
        return value;
    }

    private async write(id: string, value: Value): Promise<void> {
        const keys = this.savedRecords.get(id)?.keys ?? [];
        const key = keys.at(-1) ?? this.findFreeKey(id);
        const data = await this.collection.encode(value, this.services.encryption);
        await this.services.storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
        if (keys.length > 1) {
            await this.services.storage.multiRemove(keys.slice(0, -1));
        }
        this.savedRecords.set(id, { value, keys: [key] });
    }

    private async remove(id: string, keys: string[]): Promise<void> {
        await this.services.storage.multiRemove(keys);
        this.savedRecords.delete(id);
    }

    private findFreeKey(id: string): string {
        let key = `${this.collection.name}/${id}`;
        while (this.unreadableKeys.has(key)) {
            key += '/next';
        }
        return key;
    }
}
