import { useQuery } from '@tanstack/react-query';

import type { Profile } from '@/api/types';

import { getProfileQuery } from './cache/queries';
import type { QueryResult } from './queryResult';
import { useSync } from './SyncContext';

/** The profile's streak, tier and points lack pending sessions: `useOwnProgress` has those. */
export function useProfile(): QueryResult<Profile> {
  const { data, error, refetch } = useQuery(getProfileQuery(useSync()));
  return { data, error, refetch };
}
