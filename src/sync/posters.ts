import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import type { Api } from '@/api/createApi';
import type { Milestone, NewSession } from '@/api/types';

import { ownKeys } from './cache/queryKeys';
import type { Collection } from './storage/collection';

/** A session saved on this phone whose poster, if it earns one, has not opened. */
export type PosterCandidate = Pick<NewSession, 'id' | 'endedAt'>;

/** A milestone whose poster was shared, which the server does not know yet. */
export type PosterShare = Pick<Milestone, 'id'>;

// Most sessions earn no poster, and one that does opens it long before this many more are saved.
const MAX_POSTER_CANDIDATES = 10;

export async function addPosterCandidate(
  candidates: Collection<PosterCandidate>,
  { id, endedAt }: NewSession,
): Promise<void> {
  const oldCandidates = candidates.list().slice(0, 1 - MAX_POSTER_CANDIDATES);
  for (const oldCandidate of oldCandidates) void candidates.discard(oldCandidate.id);
  await candidates.put({ id, endedAt });
}

/** Returns the candidate whose session reached `milestone`. */
export function findPosterCandidate(
  candidates: readonly PosterCandidate[],
  { reachedAt }: Milestone,
): PosterCandidate | undefined {
  return candidates.find(({ endedAt }) => Date.parse(endedAt) === Date.parse(reachedAt));
}

async function replaceCachedMilestone(
  queryClient: QueryClient,
  milestone: Milestone,
): Promise<void> {
  const filter = { queryKey: ownKeys.milestones };
  // A reply in flight may predate the change.
  await queryClient.cancelQueries(filter);
  queryClient.setQueryData(ownKeys.milestones, (milestones) =>
    milestones?.map((cached) => (cached.id === milestone.id ? milestone : cached)),
  );
  void queryClient.invalidateQueries(filter);
}

/** Must run after the pending sessions are sent, since those create their milestones. */
export async function sendPosterShares(
  api: Api,
  queryClient: QueryClient,
  shares: Collection<PosterShare>,
): Promise<void> {
  for (const { id } of shares.list()) {
    try {
      const milestone = await api.updateMilestone(id, { posterShared: true });
      await replaceCachedMilestone(queryClient, milestone);
    } catch (error) {
      // The server awarded no such milestone, for example because it refused the session.
      if (!hasErrorCode(error, 'notFound')) throw error;
    }
    await shares.discard(id);
  }
}
