import type { ReactNode } from 'react';

import { useDeviceLog } from '@dev/services/deviceLog';

export function DeviceLogView(): ReactNode {
  const { entries, sharedImageUrl } = useDeviceLog();
  return (
    <>
      {sharedImageUrl && <img alt="Shared image" src={sharedImageUrl} />}
      <ol aria-label="Device log">
        {entries.map((entry, index) => (
          <li key={index}>{entry}</li>
        ))}
      </ol>
    </>
  );
}
