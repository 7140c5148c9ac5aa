import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { CameraControls } from '@dev/camera/CameraControls';
import { previewServices } from '@dev/services/previewServices';

import { App } from '@/App';

import { ClockControls } from './ClockControls';
import { DeviceControls } from './DeviceControls';
import { DeviceLogView } from './DeviceLogView';
import { LoginControls } from './LoginControls';

// The controls keep working while the simulated device is offline.
const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

function ControlPanel(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <h2>Test logins</h2>
      <LoginControls />
      <h2>Camera</h2>
      <CameraControls />
      <h2>Device</h2>
      <DeviceControls />
      <h2>Clock</h2>
      <ClockControls />
      <h2>Device log</h2>
      <DeviceLogView />
    </QueryClientProvider>
  );
}

export function Preview(): ReactNode {
  return (
    <>
      <App services={previewServices} />
      {createPortal(<ControlPanel />, document.getElementById('controls')!)}
    </>
  );
}
