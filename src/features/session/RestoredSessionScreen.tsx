import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useRestoredDraft } from '@/sync/useLocalSessions';

import { SummaryScreen } from './summary/SummaryScreen';

export function RestoredSessionScreen(): ReactNode {
  // Save and Discard remove the draft while this screen is still closing.
  const [session] = useState(useRestoredDraft());
  return session ? <SummaryScreen session={session} ending="restored" /> : <Redirect href="/" />;
}
