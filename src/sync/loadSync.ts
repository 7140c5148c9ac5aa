import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isConnectionError } from '@/api/ApiError';
import { createApi, type Api } from '@/api/createApi';
import type { Profile } from '@/api/types';
import type { Credentials, Services } from '@/services/services';

import { ownKeys } from './cache/queryKeys';
import { createLocalActions, type LocalActions } from './localActions';
import { loadLocalData, type LocalData } from './localData';
import { listPending } from './localSession';
import { sendPosterShares } from './posters';
import { createProfileActions, type ProfileActions } from './profileActions';
import { createRetryScheduler } from './retryScheduler';
import { sendSessions } from './sendSessions';
import { cachedQueryFormat, posterCandidateFormat } from './storage/formats';
import { createUserStorage, logStorageError } from './storage/userStorage';

export interface SyncOptions {
  credentials: Credentials;
  /** The profile that a sign-in has just returned. */
  initialProfile?: Profile;
  /** Called once when the server refuses the token, after the cache has been cleared. */
  onUnauthorized: () => void;
}

/** The signed-in user's data on this phone, and its exchange with the server. */
export interface Sync extends LocalData, LocalActions, ProfileActions {
  userId: string;
  api: Api;
  queryClient: QueryClient;
  /** Sends what is queued, and resolves with whether no session is left pending. Never rejects. */
  sendQueue(): Promise<boolean>;
  stopSending(): void;
  /** Clears the cache and keeps unsent sessions. Never rejects, nor waits for the network. */
  signOut(): Promise<void>;
  /** Deletes the account, then all of its data on the phone. Rejects with an `ApiError`. */
  deleteAccount(): Promise<void>;
}

/** Also matches the `unreadable:` copies of those rows. */
function isRemovedAtSignOut(key: string): boolean {
  return [cachedQueryFormat, posterCandidateFormat].some(({ name }) => key.includes(`${name}:`));
}

/** Reads the user's data from the disk. Makes no request. */
export async function loadSync(
  services: Pick<Services, 'network' | 'storage'>,
  { credentials: { userId, token }, initialProfile, onUnauthorized }: SyncOptions,
): Promise<Sync> {
  const storage = createUserStorage(services.storage, userId);
  const localData = await loadLocalData(storage);
  const { cache, queue, posterShares } = localData;
  const { queryClient } = cache;
  if (initialProfile) queryClient.setQueryData(ownKeys.profile, initialProfile);

  // After a sign-out or a deletion, requests in flight get a 401 that must not be reported.
  let isUnauthorizedExpected = false;
  // If the reply to a deletion is lost, a later 401 shows that the server carried it out.
  let isDeletionUnanswered = false;
  const api = createApi(services.network, { token, onUnauthorized: handleUnauthorized });
  const serverErrorCountsById = new Map<string, number>();
  const sender = createRetryScheduler(async (signal) => {
    await sendSessions({ api, cache, queue, serverErrorCountsById }, signal);
    if (!signal.aborted) await sendPosterShares(api, queryClient, posterShares);
  });

  async function stopAndRemoveKeys(shouldRemoveKey: (key: string) => boolean): Promise<void> {
    isUnauthorizedExpected = true;
    sender.stop();
    // A queued reminder change would otherwise schedule notifications after the sign-out.
    queryClient.getMutationCache().clear();
    await storage.close(shouldRemoveKey).catch(logStorageError);
  }

  function handleUnauthorized(): void {
    if (isUnauthorizedExpected) return;
    const shouldRemoveKey = (key: string) => isDeletionUnanswered || isRemovedAtSignOut(key);
    void stopAndRemoveKeys(shouldRemoveKey).then(onUnauthorized);
  }

  return {
    userId,
    api,
    queryClient,
    ...localData,
    ...createLocalActions(localData, sender.run),
    ...createProfileActions(api, queryClient),
    async sendQueue() {
      await sender.run();
      return listPending(queue.list()).length === 0;
    },
    stopSending: sender.stop,
    async signOut() {
      // Signing out must work offline. A token that is not revoked expires unused.
      void Promise.allSettled([api.deleteToken()]);
      await stopAndRemoveKeys(isRemovedAtSignOut);
    },
    async deleteAccount() {
      isUnauthorizedExpected = true;
      try {
        await api.deleteAccount();
      } catch (error) {
        isUnauthorizedExpected = false;
        isDeletionUnanswered ||= isConnectionError(error);
        if (hasErrorCode(error, 'unauthorized')) handleUnauthorized();
        throw error;
      }
      await stopAndRemoveKeys(() => true);
    },
  };
}
