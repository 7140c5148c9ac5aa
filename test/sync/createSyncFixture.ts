import { loadSync, type Sync } from '@/sync/loadSync';

import { createFakeApi } from '../api/createFakeApi';
import { createMemoryStorage } from '../createMemoryStorage';
import { TODAY } from '../dates';
import { fetchOwnData } from './ownData';

/** Returns a user, a disk and the fake API, for tests of src/sync without React. */
export function createSyncFixture() {
  jest.useFakeTimers().clearAllTimers();
  const fakeApi = createFakeApi({
    getTimeMs: () => Date.parse(`${TODAY}T12:00:00Z`),
    getTimeZone: () => 'Europe/Berlin',
  });
  const user = fakeApi.addUser();
  const rows = new Map<string, string>();
  const storage = createMemoryStorage(rows);
  const onUnauthorized = jest.fn();
  let runningSync: Sync | undefined;

  /** Ends the previous run of the app, and starts one on the same disk. */
  async function launchApp(credentials = user.credentials) {
    runningSync?.stopSending();
    const services = { network: fakeApi.network, storage };
    runningSync = await loadSync(services, { credentials, onUnauthorized });
    return runningSync;
  }

  return {
    fakeApi,
    user,
    rows,
    storage,
    onUnauthorized,
    launchApp,
    async launchAndFetch() {
      const sync = await launchApp();
      await fetchOwnData(sync, TODAY);
      return sync;
    },
    /** Makes each later write fail whose key contains `keyPart`. */
    failWrites(keyPart: string) {
      const { setItem } = storage;
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      storage.setItem = (key, value) =>
        key.includes(keyPart) ? Promise.reject(new Error('Disk full')) : setItem(key, value);
    },
    listSentSessionIds: () =>
      fakeApi.requests
        .filter(({ operationId }) => operationId === 'createSession')
        .map(({ body }) => (body as { id: string }).id),
  };
}
