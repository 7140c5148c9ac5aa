import type { NewSession } from '@/api/types';

/** A saved session as this phone knows it. Only the API's validation error makes it `failed`. */
export interface LocalSession extends NewSession {
  syncState: 'pending' | 'synced' | 'failed';
}

export function listPending(sessions: readonly LocalSession[]): LocalSession[] {
  return sessions.filter(({ syncState }) => syncState === 'pending');
}
