import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRestoredDraft } from '@/sync/useLocalSessions';

/** Opens the Summary of a session that was neither saved nor discarded when the app last ran. */
export function useDraftRestoration(): void {
  const draftId = useRestoredDraft()?.id;
  useEffect(() => {
    if (draftId !== undefined) router.navigate('/restored-session');
  }, [draftId]);
}
