import type { Sharing } from '@/services/services';

import { logDeviceCall, useDeviceLog } from './deviceLog';
import { useDeviceSettings } from './deviceSettings';

function assertSharingWorks(): void {
  if (useDeviceSettings.getState().isSharingBroken) {
    throw new Error('The simulated share sheet failed to open.');
  }
}

/** Shows what the app shares in the control panel. */
export const fakeSharing: Sharing = {
  async shareImage(pngBytes, fileName) {
    assertSharingWorks();
    const image = new Blob([new Uint8Array(pngBytes)], { type: 'image/png' });
    useDeviceLog.setState({ sharedImageUrl: URL.createObjectURL(image) });
    logDeviceCall(`Shared: ${fileName}`);
  },
  async shareText(text) {
    assertSharingWorks();
    logDeviceCall(`Shared: ${text}`);
  },
  async copyText(text) {
    await navigator.clipboard.writeText(text);
    logDeviceCall(`Copied: ${text}`);
  },
};
