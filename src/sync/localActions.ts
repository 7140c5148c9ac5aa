import type { Milestone, NewSession } from '@/api/types';

import type { LocalData } from './localData';
import { addPosterCandidate, findPosterCandidate } from './posters';
import { logStorageError } from './storage/userStorage';

/** Changes that are complete once they are on the phone. None of them waits for the network. */
export interface LocalActions {
  /** Queues `session` and removes its draft. Rejects if it cannot be stored. */
  saveSession(session: NewSession): Promise<void>;
  /** Makes a failed session pending again. Rejects if that cannot be stored. */
  retrySession(id: string): Promise<void>;
  /** Deletes a failed session. Rejects if its row cannot be removed. */
  deleteSession(id: string): Promise<void>;
  /** Never rejects, since a running session must continue on a full disk. */
  saveDraft(session: NewSession): Promise<void>;
  discardDraft(id: string): Promise<void>;
  /** Keeps the poster of `milestone` from opening by itself again. */
  markPosterOpened(milestone: Milestone): Promise<void>;
  markPosterShared(milestoneIds: readonly string[]): Promise<void>;
}

export function createLocalActions(
  { queue, drafts, posterCandidates, posterShares }: LocalData,
  startSending: () => void,
): LocalActions {
  const findFailedSession = (id: string) =>
    queue.list().find((session) => session.id === id && session.syncState === 'failed');

  return {
    async saveSession(session) {
      // In this order, a kill between two writes loses neither the session nor its poster.
      await addPosterCandidate(posterCandidates, session);
      await queue.put({ ...session, syncState: 'pending' });
      await drafts.discard(session.id);
      startSending();
    },
    async retrySession(id) {
      const session = findFailedSession(id);
      if (session) await queue.put({ ...session, syncState: 'pending' });
      startSending();
    },
    async deleteSession(id) {
      if (findFailedSession(id)) await queue.remove(id);
    },
    saveDraft: (session) => drafts.put(session).catch(logStorageError),
    discardDraft: drafts.discard,
    async markPosterOpened(milestone) {
      const candidate = findPosterCandidate(posterCandidates.list(), milestone);
      if (candidate) await posterCandidates.discard(candidate.id);
    },
    async markPosterShared(milestoneIds) {
      await Promise.all(milestoneIds.map((id) => posterShares.put({ id }).catch(logStorageError)));
      startSending();
    },
  };
}
