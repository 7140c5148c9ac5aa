import { MIN_EFFECTIVE_SECONDS } from '@rules/sessionLimits';

import type { NewSession } from '@/api/types';
import type { KeyValueStorage } from '@/services/services';

import { loadPersistentCache, type PersistentCache } from './cache/persistentCache';
import { ownKeys } from './cache/queryKeys';
import type { LocalSession } from './localSession';
import type { PosterCandidate, PosterShare } from './posters';
import { loadCollection, type Collection } from './storage/collection';
import {
  draftFormat,
  posterCandidateFormat,
  posterShareFormat,
  sessionFormat,
} from './storage/formats';

/** Everything that the phone stores for one user. */
export interface LocalData {
  cache: PersistentCache;
  /** The pending and failed sessions. */
  queue: Collection<LocalSession>;
  drafts: Collection<NewSession>;
  /** The drafts that an earlier run of the app left, as opposed to that of a running session. */
  restoredDraftIds: string[];
  posterCandidates: Collection<PosterCandidate>;
  posterShares: Collection<PosterShare>;
}

export async function loadLocalData(storage: KeyValueStorage): Promise<LocalData> {
  const [cache, queue, drafts, posterCandidates, posterShares] = await Promise.all([
    loadPersistentCache(storage),
    loadCollection<LocalSession>(storage, sessionFormat),
    loadCollection<NewSession>(storage, draftFormat),
    loadCollection(storage, posterCandidateFormat),
    loadCollection(storage, posterShareFormat),
  ]);

  // A saved session still has a draft if the app was killed in the middle of saving.
  const savedIds = new Set([
    ...queue.list().map(({ id }) => id),
    ...(cache.queryClient.getQueryData(ownKeys.progress)?.sessionIds ?? []),
  ]);
  for (const { id, effectiveSeconds } of drafts.list()) {
    if (savedIds.has(id) || effectiveSeconds < MIN_EFFECTIVE_SECONDS) void drafts.discard(id);
  }
  const restoredDraftIds = drafts.list().map(({ id }) => id);

  return { cache, queue, drafts, restoredDraftIds, posterCandidates, posterShares };
}
