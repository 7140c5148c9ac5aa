import { expect } from '@playwright/test';

import { failRequests, stallRequests } from './apiFaults';
import type { TestUser } from './devApi';
import type { Phone } from './Phone';

interface LoadingScreen {
  name: string;
  path: string;
  user: TestUser;
  /** Matches the request for the screen's data. */
  urlPattern: string;
}

/** Captures the skeleton, the error and the offline form of a screen with nothing cached. */
export async function captureLoadingStates(
  phone: Phone,
  captureState: (stateName: string) => Promise<void>,
  { name, path, user, urlPattern }: LoadingScreen,
) {
  await stallRequests(phone, urlPattern);
  await phone.launch(user, path);
  await expect(phone.screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(`${name}-skeleton`);

  await failRequests(phone, urlPattern);
  await phone.page.reload();
  await phone.scrollToCenter(phone.getText("Couldn't load this"));
  await captureState(`${name}-error`);

  await phone.setControl('Offline', true);
  await phone.scrollToCenter(phone.getText("You're offline"));
  await captureState(`${name}-offline-uncached`);
}
