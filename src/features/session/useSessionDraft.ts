import { useEffect } from 'react';

import type { SessionPhase } from '@/pose/session/sessionTypes';
import { useSync } from '@/sync/SyncContext';

import { toNewSession, type SessionStore } from './sessionStore';

/** The most that a killed app loses. */
const DRAFT_INTERVAL_MS = 5000;

/** Stores a draft at each change of `phase`, such as a pause or Finish, and regularly while running. */
export function useSessionDraft(store: SessionStore, phase: SessionPhase): void {
  const { saveDraft } = useSync();

  useEffect(() => {
    function storeDraft(): void {
      const session = toNewSession(store.getState());
      if (session) void saveDraft(session);
    }

    storeDraft();
    if (phase !== 'running') return;
    const interval = setInterval(storeDraft, DRAFT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [phase, saveDraft, store]);
}
