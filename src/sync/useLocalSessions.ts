import { useStore } from 'zustand';

import type { NewSession } from '@/api/types';

import type { LocalSession } from './localSession';
import { useSync } from './SyncContext';

/** Returns the pending and failed sessions, in id order. */
export function useUnsentSessions(): LocalSession[] {
  return useStore(useSync().queue.store);
}

/** Returns a session that an earlier run of the app left unsaved, until it is saved or discarded. */
export function useRestoredDraft(): NewSession | undefined {
  const { drafts, restoredDraftIds } = useSync();
  return useStore(drafts.store, (all) => all.find(({ id }) => restoredDraftIds.includes(id)));
}
