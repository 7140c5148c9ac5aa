import type { Exercise } from '@rules/exercises';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestDevice, type TestDevice } from '../createTestDevice';
import { TODAY } from '../dates';
import { advanceTime, pressButton, renderApp } from '../renderApp';
import { createActivityFrame, type Activity } from './activityFrames';

const FRAME_INTERVAL_MS = 100;
/** Three seconds of passing checks, the countdown, and the frame that starts the session. */
const SETUP_SECONDS = 6.1;

interface SessionOptions {
  device?: TestDevice;
  exercise?: Exercise;
  /** The effective time that the user has already saved today. */
  previousSeconds?: number;
}

/** Renders the app on Camera Setup. */
export async function renderSetup({
  device = createTestDevice(),
  exercise = 'squat',
  previousSeconds,
}: SessionOptions = {}) {
  const user = device.api.addUser();
  if (previousSeconds) {
    device.api.addSession(user, { localDate: TODAY, effectiveSeconds: previousSeconds });
  }
  await renderApp(device, { user, path: `/session/${exercise}` });
  await device.camera.setStatus('ready');
  let timestampMs = 0;

  /** Shows the camera `seconds` of `activity`, and lets the same time pass for timers. */
  async function performActivity(activity: Activity, seconds: number) {
    for (let remainingMs = Math.round(seconds * 1000); remainingMs > 0; remainingMs -= 1000) {
      const batchMs = Math.min(remainingMs, 1000);
      const frames = Array.from({ length: batchMs / FRAME_INTERVAL_MS }, () =>
        createActivityFrame(exercise, activity, (timestampMs += FRAME_INTERVAL_MS)),
      );
      await advanceTime(batchMs);
      await device.camera.emitFrames(frames);
    }
  }

  async function relaunchApp() {
    screen.unmount();
    await renderApp(device, { user });
  }

  const listSpokenTexts = () => device.services.speech.speak.mock.calls.map(([text]) => text);
  return { device, user, performActivity, relaunchApp, listSpokenTexts };
}

/** Renders the app on a session that has just started. */
export async function renderSession(options?: SessionOptions) {
  const session = await renderSetup(options);
  await session.performActivity('standStill', SETUP_SECONDS);
  session.device.services.speech.speak.mockClear();
  session.device.services.haptics.play.mockClear();
  return session;
}

/** Renders the app on the Summary of a plank of `effectiveSeconds`. */
export async function renderSummary(effectiveSeconds: number, options?: SessionOptions) {
  const session = await renderSession({ ...options, exercise: 'plank' });
  // The interval before the first frame of a hold earns nothing.
  await session.performActivity('exercise', effectiveSeconds + 0.5);
  await pressButton('Finish');
  return session;
}

/** Sends the navigation action that Android's back gesture and iOS's swipe both end in. */
export async function dispatchBackAction() {
  await act(async () => router.back());
}
