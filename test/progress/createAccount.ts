import { buildSession, type SessionFields } from '@test/api/buildSession';
import type { FakeUserFields } from '@test/api/fakeStore';
import { createTestDevice } from '@test/createTestDevice';
import { TODAY } from '@test/dates';
import { flushUpdates, renderApp } from '@test/renderApp';

import { createLocalActions } from '@/sync/localActions';
import { loadLocalData } from '@/sync/localData';
import { createUserStorage } from '@/sync/storage/userStorage';

export const GOAL_SECONDS = 15 * 60;

/** Returns a device with one user, whose history a test builds before it calls `launchApp`. */
export function createAccount(fields?: Partial<FakeUserFields>) {
  const device = createTestDevice();
  const { api, services } = device;
  const user = api.addUser({ createdAt: '2026-11-10T09:00:00Z', ...fields });

  return {
    api,
    device,
    user,
    launchApp: (path = '/') => renderApp(device, { user, path }),
    /** Stores a session as Save on Summary does, without sending it. */
    async saveUnsentSession(sessionFields?: Partial<SessionFields>) {
      const localData = await loadLocalData(createUserStorage(services.storage, user.id));
      const { saveSession } = createLocalActions(localData, () => {});
      await saveSession(buildSession({ localDate: TODAY, ...sessionFields }));
    },
    /** Leaves the app in the background until `isoTime`, and brings it back. */
    async resumeAppAt(isoTime: string) {
      await device.setForeground(false);
      device.setTime(isoTime);
      await device.setForeground(true);
      await flushUpdates();
    },
  };
}
