import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Credentials } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

import type { TestDevice } from './createTestDevice';

/** Reading storage, then the profile, then a screen's data each take one render. */
const FLUSH_RENDER_COUNT = 6;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises, zero-delay timers and the renders that follow them complete. */
export async function flushUpdates() {
  for (let renderIndex = 0; renderIndex < FLUSH_RENDER_COUNT; renderIndex++) await advanceTime(1);
}

interface RenderOptions {
  /** Stores this user's token first. Without it, the device keeps the token that it has. */
  user?: { credentials: Credentials };
  path?: string;
}

/** Launches the real routes on `device`. Unmounting and calling it again is a relaunch. */
export async function renderApp(device: TestDevice, { user, path = '/' }: RenderOptions = {}) {
  if (user) await device.services.tokenStorage.save(user.credentials);
  const { getPathname, unmount } = renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <ServicesContext value={device.services}>{children}</ServicesContext>
    ),
  });
  await flushUpdates();
  return { getPathname, unmount };
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
