import { createTestDevice } from '@test/createTestDevice';
import { TODAY } from '@test/dates';
import { advanceTime, pressButton } from '@test/renderApp';
import { createActivityFrame } from '@test/session/activityFrames';
import {
  dispatchBackAction,
  renderSession,
  renderSetup,
  renderSummary,
} from '@test/session/renderSession';
import { fireEvent, screen } from '@testing-library/react-native';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

test('shows the exercise, reps, times, points and prompt counts', async () => {
  const { performActivity } = await renderSession();
  await performActivity('exercise', 40);
  await performActivity('stepOut', 3);

  await pressButton('Finish');

  expect(screen.getByText('Squat · Today 7:42')).toBeVisible();
  expect(screen.getByLabelText(/^Effective time: 3\d seconds$/)).toBeVisible();
  expect(screen.getByLabelText(/^Reps: 1\d$/)).toBeVisible();
  expect(screen.getByLabelText('Total time: 0:43')).toBeVisible();
  expect(screen.getByLabelText('Points: +10')).toBeVisible();
  expect(screen.getByLabelText('Out of frame: 1')).toBeVisible();
  expect(screen.getByLabelText('Low light: 0')).toBeVisible();
});

test.each([
  [860, "Today's goal met · 15 of 15 min"],
  [859, "1 more minute for today's goal"],
])('with %i s saved earlier, a session of 40 s reads "%s"', async (previousSeconds, expected) => {
  await renderSummary(40, { previousSeconds });

  expect(screen.getByText(expected)).toBeVisible();
});

test('opens by itself after 4 hours, with no way to continue', async () => {
  const { device } = await renderSetup({ exercise: 'plank' });
  const frame = createActivityFrame('plank', 'exercise', 0);

  await device.camera.emitFrames(
    Array.from({ length: 14_410 }, (_, second) => ({ ...frame, timestampMs: second * 1000 })),
  );

  expect(screen.getByLabelText('Total time: 4:00:00')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Keep going' })).toBeNull();
});

describe('Save', () => {
  test('sends the session and returns to Home', async () => {
    const { user } = await renderSummary(40);

    await pressButton('Save');

    expect(screen).toHavePathname('/');
    expect(user.sessions).toMatchObject([
      { exercise: 'plank', effectiveSeconds: 40, reps: null, localDate: TODAY },
    ]);
  });

  test('works when the server has never answered', async () => {
    const device = createTestDevice();
    device.api.setFault('getProgress', 'unreachable');
    device.api.holdReplies('createSession');
    await renderSummary(40, { device });

    await pressButton('Save');

    expect(screen).toHavePathname('/');
  });

  test('acts once on a double tap', async () => {
    const { device, user } = await renderSummary(40);
    const saveButton = getSaveButton();

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(device.services.haptics.play.mock.calls).toEqual([['success']]);
    expect(user.sessions).toHaveLength(1);
  });

  test('keeps the session on screen for another try when storage fails', async () => {
    const { device, user } = await renderSummary(40);
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('Disk full.'));
    jest.spyOn(console, 'warn').mockImplementation();

    await pressButton('Save');
    expect(screen.getByText(/^Couldn't save/)).toBeVisible();

    jest.mocked(device.services.storage.setItem).mockRestore();
    await pressButton('Save');
    expect(user.sessions).toMatchObject([{ effectiveSeconds: 40 }]);
  });

  test('dates the session in the zone that the phone has at its start', async () => {
    const { device, user, performActivity } = await renderSetup({ exercise: 'plank' });
    device.setTimeZone('America/Los_Angeles');
    await performActivity('exercise', 40);
    await pressButton('Finish');

    await pressButton('Save');

    expect(user.sessions).toMatchObject([{ localDate: '2027-01-21' }]);
  });

  test('counts a session that spans midnight for its start date', async () => {
    const { device, user, performActivity } = await renderSession({ exercise: 'plank' });
    device.setTime('2027-01-23T00:01:00+01:00');
    await performActivity('exercise', 31);
    await pressButton('Finish');

    await pressButton('Save');

    expect(user.sessions).toMatchObject([{ localDate: TODAY }]);
  });
});

describe('the minimum of 30 s', () => {
  test('disables Save at 29 s, with the reason', async () => {
    await renderSummary(29);

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText('You need 30 seconds of effective time to save')).toBeVisible();
  });

  test('enables Save at exactly 30 s', async () => {
    await renderSummary(30);

    expect(getSaveButton()).toBeEnabled();
  });

  test('can be reached with Keep going', async () => {
    const { performActivity } = await renderSummary(25);

    await pressButton('Keep going');
    await performActivity('exercise', 12);
    await pressButton('Finish');

    expect(getSaveButton()).toBeEnabled();
  });
});

describe('Discard', () => {
  test('drops a session under 30 s without asking', async () => {
    await renderSummary(10);

    await pressButton('Discard');

    expect(screen).toHavePathname('/');
  });

  test('keeps a longer session unless the user confirms', async () => {
    await renderSummary(40);

    await pressButton('Discard');
    await pressButton('Keep it');

    expect(getSaveButton()).toBeEnabled();
  });

  test('leaves neither a session nor a draft once confirmed', async () => {
    const { user, relaunchApp } = await renderSummary(40);

    await pressButton('Discard');
    await pressButton('Discard workout');
    await relaunchApp();

    expect(screen).toHavePathname('/');
    expect(user.sessions).toEqual([]);
  });

  test('is what the back gesture asks about', async () => {
    await renderSummary(40);

    await dispatchBackAction();

    expect(screen.getByText('Discard this workout?')).toBeVisible();
    expect(screen).toHavePathname('/session/plank');
  });
});
