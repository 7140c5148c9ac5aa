import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/sync/useIsOnline';

interface StaleTeamNoticeProps {
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Says why the cached team is shown. Renders nothing while the team is current. */
export function StaleTeamNotice({ hasRefreshFailed, onRetry }: StaleTeamNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice icon={CloudOff} message="You're offline. Showing the last update." />;
  }
  if (!hasRefreshFailed) return null;
  return (
    <Notice
      icon={CloudOff}
      message="Couldn't update your team."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
