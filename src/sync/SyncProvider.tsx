import { getLocalDate } from '@rules/localDate';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Clock } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

import { loadSync, type Sync, type SyncOptions } from './loadSync';
import { SyncContext, TimeZoneContext, TodayContext } from './SyncContext';
import { useOwnDataPrefetch, useSyncTriggers } from './useBackgroundSync';
import { useClockValue } from './useClockValue';

const readToday = (clock: Clock) => getLocalDate(clock.getTimeMs(), clock.getTimeZone());
const readTimeZone = (clock: Clock) => clock.getTimeZone();

function LoadedSyncProvider({ sync, children }: PropsWithChildren<{ sync: Sync }>): ReactNode {
  const today = useClockValue(readToday);
  const timeZone = useClockValue(readTimeZone);
  useSyncTriggers(sync, today, timeZone);
  useOwnDataPrefetch(sync, today);
  return (
    <QueryClientProvider client={sync.queryClient}>
      <SyncContext value={sync}>
        <TimeZoneContext value={timeZone}>
          <TodayContext value={today}>{children}</TodayContext>
        </TimeZoneContext>
      </SyncContext>
    </QueryClientProvider>
  );
}

type LoadResult = { token: string; sync: Sync } | { error: unknown };

/** Provides the signed-in user's data. Renders `children` once the disk is read. */
export function SyncProvider({ children, ...options }: PropsWithChildren<SyncOptions>): ReactNode {
  const services = useServices();
  const { token } = options.credentials;
  const [result, setResult] = useState<LoadResult | null>(null);
  const getOptions = useEffectEvent(() => options);

  useEffect(() => {
    let isMounted = true;
    let loadedSync: Sync | undefined;
    function onUnauthorized(): void {
      if (isMounted) getOptions().onUnauthorized();
    }
    loadSync(services, { ...getOptions(), onUnauthorized }).then(
      (sync) => {
        loadedSync = sync;
        if (isMounted) setResult({ token, sync });
      },
      (error: unknown) => setResult({ error }),
    );
    return () => {
      isMounted = false;
      loadedSync?.stopSending();
    };
  }, [services, token]);

  if (result && 'error' in result) throw result.error;
  if (result?.token !== token) return null;
  return <LoadedSyncProvider sync={result.sync}>{children}</LoadedSyncProvider>;
}
