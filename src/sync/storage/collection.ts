import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/services';

import { sortBy } from '../lists';
import { FORMAT_VERSION, type RecordFormat } from './formats';
import { logStorageError } from './userStorage';

/** Records of one format, held in memory in id order and on disk as one row each. */
export interface Collection<StoredRecord> {
  store: StoreApi<StoredRecord[]>;
  list(): StoredRecord[];
  /** Adds or replaces `record` once it is on disk. Rejects, changing nothing, if the write fails. */
  put(record: StoredRecord): Promise<void>;
  /** Removes a record once its row is gone. Rejects, changing nothing, if the removal fails. */
  remove(id: string): Promise<void>;
  /** Removes a record from memory only, so that the next launch reads it again. */
  unload(id: string): void;
  /** Removes a record from memory at once, and from disk if possible. Never rejects. */
  discard(id: string): Promise<void>;
}

/**
 * Returns the readable records of `format`. An unreadable row stays where it is, and is also copied
 * to `unreadable:<key>`, because a later record with the same id would replace it.
 */
async function readRecords<StoredRecord>(
  storage: KeyValueStorage,
  { name, schema }: RecordFormat<StoredRecord>,
): Promise<StoredRecord[]> {
  const rowSchema = v.object({ version: v.literal(FORMAT_VERSION), record: schema });
  const records: StoredRecord[] = [];

  async function readRow(key: string): Promise<void> {
    const text = await storage.getItem(key);
    if (text === null) return;
    try {
      records.push(v.parse(rowSchema, JSON.parse(text)).record);
    } catch {
      await storage.setItem(`unreadable:${key}`, text);
    }
  }

  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${name}:`));
  await Promise.all(keys.map((key) => readRow(key).catch(logStorageError)));
  return records;
}

export async function loadCollection<StoredRecord extends { id: string }>(
  storage: KeyValueStorage,
  format: RecordFormat<StoredRecord>,
): Promise<Collection<StoredRecord>> {
  const sortById = (records: StoredRecord[]) => sortBy(records, ({ id }) => id);
  const storedRecords = sortById(await readRecords(storage, format));
  const store = createStore(() => storedRecords);

  const getKey = (id: string) => `${format.name}:${id}`;
  const listOthers = (id: string) => store.getState().filter((record) => record.id !== id);
  const unload = (id: string) => store.setState(listOthers(id), true);

  return {
    store,
    list: store.getState,
    async put(record) {
      await storage.setItem(getKey(record.id), JSON.stringify({ version: FORMAT_VERSION, record }));
      store.setState(sortById([...listOthers(record.id), record]), true);
    },
    async remove(id) {
      await storage.removeItem(getKey(id));
      unload(id);
    },
    unload,
    async discard(id) {
      unload(id);
      await storage.removeItem(getKey(id)).catch(logStorageError);
    },
  };
}
