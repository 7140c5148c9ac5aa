import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { FailedSessionCard } from '@/features/calendar/FailedSessionCard';
import { formatCount } from '@/format/numbers';
import { useIsOnline } from '@/sync/useIsOnline';
import { useUnsentSessions } from '@/sync/useLocalSessions';

interface SyncStatusProps {
  /** Without progress, `QueryFallback` already says that the phone is offline. */
  hasProgress: boolean;
}

/** Shows what has not reached the server, or that the phone is offline. */
export function SyncStatus({ hasProgress }: SyncStatusProps): ReactNode {
  const isOnline = useIsOnline();
  const sessions = useUnsentSessions();
  const failedSessions = sessions.filter(({ syncState }) => syncState === 'failed');
  const pendingCount = sessions.length - failedSessions.length;
  return (
    <>
      {pendingCount > 0 && (
        <Notice
          icon={isOnline ? CloudUpload : CloudOff}
          message={`${formatCount(pendingCount, 'workout')} saved, waiting to send`}
        />
      )}
      {pendingCount === 0 && !isOnline && hasProgress && (
        <Notice icon={WifiOff} message="You're offline. Workouts still count." />
      )}
      {failedSessions.map((session) => (
        <FailedSessionCard key={session.id} session={session} />
      ))}
    </>
  );
}
