import type { KeyValueStorage } from '@/services/services';

/** One user's part of the device's storage. Changes reach the disk in the order of the calls. */
interface UserStorage extends KeyValueStorage {
  /** Refuses all later changes, and removes the keys for which `shouldRemove` is true. */
  close(shouldRemove: (key: string) => boolean): Promise<void>;
}

class StorageClosedError extends Error {}

/** Handles the failure of a storage call whose caller can continue without it. */
export function logStorageError(error: unknown): void {
  if (!(error instanceof StorageClosedError)) console.warn('A storage call failed.', error);
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const prefix = `user:${userId}:`;
  let lastChange: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function enqueueChange(change: () => Promise<unknown>): Promise<void> {
    if (isClosed) throw new StorageClosedError(`The storage of userId=${userId} is closed.`);
    const result = lastChange.then(change);
    lastChange = Promise.allSettled([result]);
    await result;
  }

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    getAllKeys,
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => enqueueChange(() => storage.setItem(prefix + key, value)),
    removeItem: (key) => enqueueChange(() => storage.removeItem(prefix + key)),
    async close(shouldRemove) {
      isClosed = true;
      await lastChange;
      const keys = (await getAllKeys()).filter(shouldRemove);
      await Promise.all(keys.map((key) => storage.removeItem(prefix + key)));
    },
  };
}
