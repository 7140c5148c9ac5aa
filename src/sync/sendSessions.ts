import { ApiError, hasErrorCode } from '@/api/ApiError';
import type { Api } from '@/api/createApi';
import type { Progress } from '@/api/types';

import type { PersistentCache } from './cache/persistentCache';
import { ownKeys } from './cache/queryKeys';
import { reconcileProgress } from './cache/reconcileProgress';
import { excludeKnownIds } from './lists';
import { listPending, type LocalSession } from './localSession';
import type { Collection } from './storage/collection';

// A transient error must not reorder the queue, since the order decides the date of a streak bonus.
// After this many, the session itself is the likely cause, and it must not block the later ones.
const MAX_BLOCKING_SERVER_ERRORS = 3;

interface SessionSender {
  api: Api;
  cache: PersistentCache;
  queue: Collection<LocalSession>;
  /** The number of `internalError` replies to each session since launch. */
  serverErrorCountsById: Map<string, number>;
}

/** Moves a session that the server accepted from the queue to the cache. */
async function confirmSession(
  { cache, queue }: SessionSender,
  sessionId: string,
  serverProgress: Progress,
): Promise<void> {
  const { queryClient } = cache;
  await queryClient.cancelQueries({ queryKey: ownKeys.progress });
  const pendingSessions = listPending(queue.list());
  const confirmedIds = new Set([sessionId, ...serverProgress.sessionIds]);
  const confirmedSessions = pendingSessions.filter(({ id }) => confirmedIds.has(id));
  queryClient.setQueryData(
    ownKeys.progress,
    await reconcileProgress(queryClient, serverProgress, pendingSessions, confirmedSessions),
  );

  // Until the cache on disk counts the session, its row must stay for an offline launch to show it.
  if (await cache.flush()) await queue.discard(sessionId);
  else queue.unload(sessionId);
}

/** Resolves with false if the session stays pending and must be skipped. */
async function sendSession(sender: SessionSender, queuedSession: LocalSession): Promise<boolean> {
  const { api, queue, serverErrorCountsById } = sender;
  const { syncState: _syncState, ...session } = queuedSession;
  try {
    await confirmSession(sender, session.id, await api.createSession(session));
  } catch (error) {
    if (hasErrorCode(error, 'internalError')) {
      const errorCount = (serverErrorCountsById.get(session.id) ?? 0) + 1;
      serverErrorCountsById.set(session.id, errorCount);
      if (errorCount >= MAX_BLOCKING_SERVER_ERRORS) return false;
    }
    if (!hasErrorCode(error, 'validationFailed')) throw error;
    await queue.put({ ...session, syncState: 'failed' });
  }
  return true;
}

/** Sends the pending sessions in id order. Rejects if one of them stays pending. */
export async function sendSessions(sender: SessionSender, signal: AbortSignal): Promise<void> {
  const skippedSessions: LocalSession[] = [];
  let hasSentSession = false;
  try {
    while (!signal.aborted) {
      const session = excludeKnownIds(listPending(sender.queue.list()), skippedSessions).at(0);
      if (!session) break;
      if (await sendSession(sender, session)) hasSentSession = true;
      else skippedSessions.push(session);
    }
  } finally {
    if (hasSentSession) void sender.cache.queryClient.invalidateQueries();
  }
  if (skippedSessions.length > 0) throw new ApiError('internalError');
}
