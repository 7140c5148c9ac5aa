import { hasErrorCode } from '@/api/ApiError';
import type { Api } from '@/api/createApi';
import type { Progress } from '@/api/types';

import type { PersistentCache } from './cache/persistentCache';
import { ownKeys } from './cache/queryKeys';
import { reconcileProgress } from './cache/reconcileProgress';
import { listPending, type LocalSession } from './localSession';
import type { Collection } from './storage/collection';

interface SessionSender {
  api: Api;
  cache: PersistentCache;
  queue: Collection<LocalSession>;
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

async function sendSession(sender: SessionSender, queuedSession: LocalSession): Promise<void> {
  const { syncState: _syncState, ...session } = queuedSession;
  try {
    await confirmSession(sender, session.id, await sender.api.createSession(session));
  } catch (error) {
    if (!hasErrorCode(error, 'validationFailed')) throw error;
    await sender.queue.put({ ...session, syncState: 'failed' });
  }
}

/** Sends the pending sessions in id order. Rejects at the first one that stays pending. */
export async function sendSessions(sender: SessionSender, signal: AbortSignal): Promise<void> {
  let hasSentSession = false;
  try {
    while (!signal.aborted) {
      const session = listPending(sender.queue.list()).at(0);
      if (!session) return;
      await sendSession(sender, session);
      hasSentSession = true;
    }
  } finally {
    if (hasSentSession) void sender.cache.queryClient.invalidateQueries();
  }
}
