import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useRestoredDraft } from '@/sync/useLocalSessions';

import { SummaryScreen } from './summary/SummaryScreen';

/** Shows each restored draft in turn. The next one replaces the Summary before that can close. */
export function RestoredSessionScreen(): ReactNode {
  const draft = useRestoredDraft();
  // Save and Discard remove the last draft while this screen is still closing.
  const [session, setSession] = useState(draft);
  if (draft && draft !== session) setSession(draft);

  if (!session) return <Redirect href="/" />;
  return <SummaryScreen key={session.id} session={session} endReason="restored" />;
}
