import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { QueryResult } from '@/sync/queryResult';
import { useIsOnline } from '@/sync/useIsOnline';

/** Says so when a screen shows stored data that could not be refreshed. */
export function StaleDataNotice({ query }: { query: QueryResult<unknown> }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice icon={WifiOff} message="Offline. This may be out of date." />;
  if (!query.error) return null;
  return (
    <Notice
      message="Couldn't refresh just now."
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
