import { create } from 'zustand';

const MAX_ENTRY_COUNT = 50;

/** What the app asked of the simulated device, newest first. */
interface DeviceLog {
  entries: string[];
  sharedImageUrl: string | null;
}

export const useDeviceLog = create<DeviceLog>(() => ({ entries: [], sharedImageUrl: null }));

export function logDeviceCall(entry: string): void {
  useDeviceLog.setState(({ entries }) => ({
    entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT),
  }));
}
