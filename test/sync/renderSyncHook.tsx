import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/services/ServicesContext';
import type { Sync, SyncOptions } from '@/sync/loadSync';
import { useSync } from '@/sync/SyncContext';
import { SyncProvider } from '@/sync/SyncProvider';

import type { TestDevice } from '../createTestDevice';
import { flushUpdates } from '../renderApp';

/** Renders `useValue` inside a SyncProvider. Unmounting and calling it again is a relaunch. */
export async function renderSyncHook<Value>(
  device: TestDevice,
  { credentials, initialProfile }: Omit<SyncOptions, 'onUnauthorized'>,
  useValue: () => Value,
) {
  const onUnauthorized = jest.fn();
  const { result, unmount } = renderHook(() => ({ sync: useSync(), value: useValue() }), {
    wrapper: ({ children }) => (
      <ServicesContext value={device.services}>
        <SyncProvider {...{ credentials, initialProfile, onUnauthorized }}>{children}</SyncProvider>
      </ServicesContext>
    ),
  });
  await flushUpdates();
  return {
    getSync: () => result.current.sync,
    getValue: () => result.current.value,
    onUnauthorized,
    unmount,
    /** Runs `action`, and the requests and renders that it causes. */
    async runAction(action: (sync: Sync) => unknown) {
      await act(async () => void (await action(result.current.sync)));
      await flushUpdates();
    },
  };
}
