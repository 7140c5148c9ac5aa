import { useDeviceSettings, type DeviceSettings } from '@dev/services/deviceSettings';

/** Applies `changes` as a user would on a phone: by leaving the app and coming back. */
export function changeInBackground(changes: Partial<DeviceSettings>): void {
  useDeviceSettings.setState({ ...changes, isInBackground: true });
  useDeviceSettings.setState({ isInBackground: false });
}
