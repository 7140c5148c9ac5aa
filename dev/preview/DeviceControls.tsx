import type { ReactNode } from 'react';

import { useDeviceSettings } from '@dev/services/deviceSettings';

import type { CameraPermissionStatus } from '@/services/camera';

import { changeInBackground } from './changeInBackground';

const SWITCHES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isInBackground', label: 'App in background' },
  { name: 'isStorageFull', label: 'Storage full' },
  { name: 'isStorageUnreadable', label: 'Storage unreadable at launch' },
  { name: 'isSharingBroken', label: 'Sharing fails' },
  { name: 'areNotificationsDenied', label: 'Notifications denied' },
] as const;

export function DeviceControls(): ReactNode {
  const settings = useDeviceSettings();
  return (
    <>
      <label>
        Camera permission
        <select
          value={settings.cameraPermission}
          onChange={(event) =>
            changeInBackground({ cameraPermission: event.target.value as CameraPermissionStatus })
          }
        >
          <option value="undetermined">Not asked yet</option>
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      {SWITCHES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={(event) => useDeviceSettings.setState({ [name]: event.target.checked })}
          />
        </label>
      ))}
    </>
  );
}
