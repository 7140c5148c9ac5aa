import { createTestDevice, TestSafeAreaProvider } from '@test/createTestDevice';
import { pressButton } from '@test/renderApp';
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
