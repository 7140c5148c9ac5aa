import { useSync } from '@/sync/SyncContext';

/** Returns the pull-to-refresh action of a screen that shows several queries and pending sessions. */
export function useRefreshAll(): () => Promise<unknown> {
  const { queryClient, sendQueue } = useSync();
  return () => Promise.all([sendQueue(), queryClient.refetchQueries({ type: 'active' })]);
}
