import { advanceTime, pressButton } from '@test/renderApp';
import { dispatchBackAction, renderSession } from '@test/session/renderSession';
import { screen } from '@testing-library/react-native';

async function renderPlankOf40Seconds() {
  const session = await renderSession({ exercise: 'plank' });
  await session.performActivity('exercise', 40.5);
  return session;
}

function expectPauseAt40Seconds() {
  expect(screen.getByText("Resume when you're ready")).toBeOnTheScreen();
  expect(screen.getByLabelText('Effective time: 40 seconds, not counting')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total time: 40 seconds')).toBeOnTheScreen();
}

test('Pause stops both timers and releases the camera', async () => {
  const { device } = await renderPlankOf40Seconds();

  await pressButton('Pause');
  await advanceTime(20_000);

  expectPauseAt40Seconds();
  expect(device.camera.getProps()?.isActive).toBe(false);
});

test('stays paused after a return from the background', async () => {
  const { device } = await renderPlankOf40Seconds();

  await device.setForeground(false);
  await device.setForeground(true);

  expectPauseAt40Seconds();
});

test('pauses when the camera fails', async () => {
  const { device } = await renderPlankOf40Seconds();

  await device.camera.setStatus('cameraFailed');

  expectPauseAt40Seconds();
});

test('pauses, and says so, when no frames arrive for 20 s', async () => {
  const { listSpokenTexts } = await renderPlankOf40Seconds();

  await advanceTime(20_000);

  expectPauseAt40Seconds();
  expect(listSpokenTexts().at(-1)).toBe('Paused');
});

test('Resume repeats the checks and the countdown, which earn no time', async () => {
  const { performActivity, listSpokenTexts } = await renderPlankOf40Seconds();
  await pressButton('Pause');

  await pressButton('Resume');
  await performActivity('exercise', 6.1);

  expect(listSpokenTexts().slice(-4)).toEqual(['3', '2', '1', 'Go']);
  expect(screen.getByLabelText('Total time: 40 seconds')).toBeVisible();
});

test('can be finished when the camera does not come back', async () => {
  const { device } = await renderPlankOf40Seconds();
  await device.camera.setStatus('cameraFailed');
  await pressButton('Resume');

  await pressButton('Finish');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

describe('after 60 s out of frame', () => {
  test('pauses by itself', async () => {
    const { performActivity } = await renderSession();

    await performActivity('stepOut', 65);

    expect(screen.getByText('Step into view to resume')).toBeVisible();
    expect(screen.getByLabelText('Total time: 1 minute')).toBeVisible();
  });

  test('resumes without a tap when the user returns', async () => {
    const { performActivity } = await renderSession();
    await performActivity('stepOut', 61);

    await performActivity('standStill', 7);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });
});

describe('the back gesture', () => {
  test("cannot close the screen natively, as iOS's swipe would", async () => {
    await renderSession();

    expect(screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true })).not.toHaveLength(0);
  });

  test('pauses and asks', async () => {
    await renderPlankOf40Seconds();

    await dispatchBackAction();

    expect(screen.getByText('Leave this workout?')).toBeVisible();
    expectPauseAt40Seconds();
  });

  test.each([
    ['Finish workout', 'Nice work'],
    ['Keep going', 'In frame'],
  ])('offers "%s"', async (buttonName, expectedText) => {
    await renderPlankOf40Seconds();
    await dispatchBackAction();

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('discards the session and its draft on request', async () => {
    const { relaunchApp } = await renderPlankOf40Seconds();
    await dispatchBackAction();

    await pressButton('Discard workout');
    expect(screen).toHavePathname('/');

    await relaunchApp();
    expect(screen).toHavePathname('/');
  });
});
