import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useSync } from '@/sync/SyncContext';
import { useDuePoster } from '@/sync/useMilestones';

/** Opens the poster of a newly reached milestone, once, as soon as the calling screen has focus. */
export function useOpenDuePoster(): void {
  const { markPosterOpened } = useSync();
  const milestone = useDuePoster();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !milestone) return;
    void markPosterOpened(milestone);
    router.navigate(`/poster/${milestone.id}`);
  }, [isFocused, markPosterOpened, milestone]);
}
