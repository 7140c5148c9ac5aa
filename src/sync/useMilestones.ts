import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Milestone } from '@/api/types';

import { getMilestonesQuery } from './cache/queries';
import { mergeMilestones } from './merge/milestones';
import { findPosterCandidate } from './posters';
import type { QueryResult } from './queryResult';
import { useSync } from './SyncContext';
import { usePendingEarnings } from './useProgress';

/** Returns the user's milestones, newest first, with those of pending sessions. */
export function useMilestones(): QueryResult<Milestone[]> {
  const sync = useSync();
  const { data: serverMilestones, error, refetch } = useQuery(getMilestonesQuery(sync));
  const pendingMilestones = usePendingEarnings()?.milestones ?? [];
  const posterShares = useStore(sync.posterShares.store);
  // A pending milestone's poster opens even if the server's list has never loaded.
  if (!serverMilestones && pendingMilestones.length === 0) {
    return { data: undefined, error, refetch };
  }

  const data = mergeMilestones(serverMilestones ?? [], pendingMilestones).map((milestone) => ({
    ...milestone,
    posterShared: milestone.posterShared || posterShares.some(({ id }) => id === milestone.id),
  }));
  return { data, error, refetch };
}

/** Returns the oldest milestone that was reached on this phone and whose poster has not opened. */
export function useDuePoster(): Milestone | undefined {
  const candidates = useStore(useSync().posterCandidates.store);
  return useMilestones().data?.findLast((milestone) => findPosterCandidate(candidates, milestone));
}
