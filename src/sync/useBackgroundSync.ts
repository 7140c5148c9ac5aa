import type { LocalDate } from '@rules/localDate';
import {
  focusManager,
  noop,
  onlineManager,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

import {
  getMilestonesQuery,
  getMonthQuery,
  getPointsQuery,
  getProfileQuery,
  getProgressQuery,
} from './cache/queries';
import type { Sync } from './loadSync';
import { getMonth } from './merge/month';

/** Keeps the data of the user's own screens current, so that each opens offline. */
export function useOwnDataPrefetch(sync: Sync, today: LocalDate): void {
  const { queryClient, userId } = sync;
  const withoutRenders = { notifyOnChangeProps: [] };
  useQuery({ ...getProfileQuery(sync), ...withoutRenders }, queryClient);
  useQuery({ ...getProgressQuery(sync, userId), ...withoutRenders }, queryClient);
  useQuery({ ...getMonthQuery(sync, getMonth(today)), ...withoutRenders }, queryClient);
  useQuery({ ...getMilestonesQuery(sync), ...withoutRenders }, queryClient);
  useInfiniteQuery({ ...getPointsQuery(sync, userId), ...withoutRenders }, queryClient);
}

/** Sends and refetches at launch, on reconnect, on foreground, and when the date or zone changes. */
export function useSyncTriggers(sync: Sync, today: LocalDate, timeZone: string): void {
  const { clock, connectivity, lifecycle } = useServices();

  const sendLocalChanges = useEffectEvent(() => {
    // After a failure, the next trigger sends the zone again.
    sync.updateTimeZone(clock.getTimeZone()).catch(noop);
    void sync.sendQueue();
  });

  useEffect(() => {
    sendLocalChanges();
  }, [timeZone]);

  useEffect(
    () =>
      connectivity.subscribe((isOnline) => {
        if (isOnline && !onlineManager.isOnline()) sendLocalChanges();
        onlineManager.setOnline(isOnline);
      }),
    [connectivity],
  );

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (isForeground) sendLocalChanges();
      focusManager.setFocused(isForeground);
    });
    return () => {
      unsubscribe();
      // Nothing tracks the lifecycle while signed out, so the last state would go stale.
      focusManager.setFocused(undefined);
    };
  }, [lifecycle]);

  const lastFetchDate = useRef(today);
  useEffect(() => {
    if (lastFetchDate.current !== today) void sync.queryClient.invalidateQueries();
    lastFetchDate.current = today;
  }, [sync, today]);
}
