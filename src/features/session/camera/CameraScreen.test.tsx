import { createTestDevice, TestSafeAreaProvider } from '@test/createTestDevice';
import { advanceTime, pressButton } from '@test/renderApp';
import { renderSession, renderSetup } from '@test/session/renderSession';
import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Profiler } from 'react';

import { palettes } from '@/theme';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

const getDecoration = (testId: string) =>
  screen.getByTestId(testId, { includeHiddenElements: true });

test('keeps the screen awake from setup until Finish', async () => {
  const { device } = await renderSession();
  const { acquire } = device.services.wakeLock;
  const releaseWakeLock = acquire.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressButton('Finish');

  expect(acquire).toHaveBeenCalledTimes(1);
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

describe('an unattended phone', () => {
  const IDLE_TIMEOUT_MS = 5 * 60_000;

  function isScreenKeptAwake(device) {
    const { results } = device.services.wakeLock.acquire.mock;
    return results.some(({ value: release }) => release.mock.calls.length === 0);
  }

  async function renderAutoPause() {
    const session = await renderSession();
    await session.performActivity('stepOut', 61);
    return session;
  }

  test('can sleep during a pause', async () => {
    const { device } = await renderSession();

    await pressButton('Pause');

    expect(isScreenKeptAwake(device)).toBe(false);
  });

  test('stays awake 4 minutes into an auto-pause', async () => {
    const { device } = await renderAutoPause();

    await advanceTime(4 * 60_000);

    expect(isScreenKeptAwake(device)).toBe(true);
  });

  test('pauses and releases the camera after 5 minutes of auto-pause', async () => {
    const { device } = await renderAutoPause();

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(screen.getByText("Resume when you're ready")).toBeVisible();
    expect(device.camera.getProps()?.isActive).toBe(false);
  });

  test('pauses again after 5 minutes in the setup that follows Resume', async () => {
    await renderAutoPause();
    await pressButton('Resume');

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(screen.getByText("Resume when you're ready")).toBeVisible();
  });

  test('can sleep after 5 minutes in the first setup', async () => {
    const { device } = await renderSetup();

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(isScreenKeptAwake(device)).toBe(false);
  });

  test('stays awake again when a session starts after that timeout', async () => {
    const { device, performActivity } = await renderSetup();
    await advanceTime(IDLE_TIMEOUT_MS);

    await performActivity('standStill', 7);

    expect(isScreenKeptAwake(device)).toBe(true);
  });
});

test('is dark, with a light status bar, in the light appearance', async () => {
  const device = createTestDevice();
  const preferences = { version: 1, state: { appearance: 'light' } };
  await device.services.storage.setItem('preferences', JSON.stringify(preferences));

  await renderSetup({ device });

  // The status bar that mounted last applies.
  const statusBars = screen.UNSAFE_getAllByType(StatusBar);
  expect(statusBars.map(({ props }) => props.style)).toEqual(['dark', 'light']);
  expect(screen.getByText('Squat')).toHaveStyle({ color: palettes.dark.text });
});

test('mirrors the overlay for the front camera only', async () => {
  const { performActivity } = await renderSetup();
  await performActivity('standStill', 1);
  expect(getDecoration('pose-overlay')).toHaveStyle(MIRRORED_STYLE);

  await pressButton('Switch to the back camera');
  await performActivity('standStill', 1);

  expect(getDecoration('pose-overlay')).not.toHaveStyle(MIRRORED_STYLE);
});

test('does not render for frames that only move the skeleton', async () => {
  const device = createTestDevice();
  const onRender = jest.fn();
  device.services.SafeAreaProvider = function ProfiledProvider({ children }) {
    return (
      <Profiler id="app" onRender={onRender}>
        <TestSafeAreaProvider>{children}</TestSafeAreaProvider>
      </Profiler>
    );
  };
  const { performActivity } = await renderSession({ device });
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  // Under a second, so no timer digit changes.
  for (let frameIndex = 0; frameIndex < 8; frameIndex++) await performActivity('exercise', 0.1);

  expect(onRender).not.toHaveBeenCalled();
});

test('holds as many elements, timers and stored keys after 4 minutes as after 1', async () => {
  const { device, performActivity } = await renderSession({ exercise: 'plank' });
  const countResources = async () => ({
    elementCount: screen.root.findAll(() => true).length,
    timerCount: jest.getTimerCount(),
    keyCount: (await device.services.storage.getAllKeys()).length,
  });
  await performActivity('exercise', 65);
  const earlyCounts = await countResources();

  await performActivity('exercise', 180);

  expect(await countResources()).toEqual(earlyCounts);
});
