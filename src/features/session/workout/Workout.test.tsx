import { pressButton } from '@test/renderApp';
import { renderSession } from '@test/session/renderSession';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { palettes } from '@/theme';

const GOAL_MET_TEXT = 'Goal met. Nice work!';

test('shows and speaks each rep', async () => {
  const { performActivity, listSpokenTexts } = await renderSession();

  await performActivity('exercise', 8);

  expect(screen.getByLabelText('3 reps')).toBeVisible();
  expect(listSpokenTexts()).toEqual(['1', '2', '3']);
});

test('shows the held time of a hold, and speaks it every 15 s', async () => {
  const { performActivity, listSpokenTexts } = await renderSession({ exercise: 'plank' });

  await performActivity('exercise', 31.5);

  expect(screen.getByLabelText('This hold: 31 seconds')).toBeVisible();
  expect(listSpokenTexts()).toEqual(['15 seconds', '30 seconds']);
});

test('starts a new hold after a rest, and keeps the effective time', async () => {
  const { performActivity } = await renderSession({ exercise: 'plank' });
  await performActivity('exercise', 10.3);

  await performActivity('standStill', 3);
  await performActivity('exercise', 5.3);

  expect(screen.getByLabelText('This hold: 5 seconds')).toBeVisible();
  expect(screen.getByLabelText('Effective time: 15 seconds')).toBeVisible();
});

test('colours the edge green while time counts, and amber while it does not', async () => {
  const { performActivity } = await renderSession();

  await performActivity('exercise', 5);
  expect(screen.getByTestId('counting-edge')).toHaveStyle({ borderColor: palettes.dark.success });

  await performActivity('stepOut', 0.5);
  expect(screen.getByTestId('counting-edge')).toHaveStyle({ borderColor: palettes.dark.warning });
  expect(screen.getByText('Not counting')).toBeVisible();
});

describe('prompts', () => {
  test.each([
    ['stepOut', 'Step back into view'],
    ['exerciseInDimLight', 'Turn on more light'],
    ['turn', 'Turn side-on'],
    ['goShallow', 'Go lower'],
  ] as const)('%s shows, speaks and vibrates "%s"', async (activity, expectedText) => {
    const { device, performActivity, listSpokenTexts } = await renderSession();

    await performActivity(activity, 6);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    expect(listSpokenTexts()).toEqual([expectedText]);
    expect(device.services.haptics.play.mock.calls).toEqual([['warning']]);
  });

  test('removes the banner once its cause is fixed', async () => {
    const { performActivity } = await renderSession();
    await performActivity('stepOut', 2);

    await performActivity('exercise', 4);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('muted voice', () => {
  test('stops the current utterance, and speaks no more', async () => {
    const { device, performActivity, listSpokenTexts } = await renderSession();

    await pressButton('Mute voice');
    await performActivity('exercise', 5);

    expect(device.services.speech.stop).toHaveBeenCalledTimes(1);
    expect(listSpokenTexts()).toEqual([]);
  });

  test('leaves a prompt to the haptic and the screen reader', async () => {
    const { device, performActivity } = await renderSession();
    await pressButton('Mute voice');

    await performActivity('stepOut', 2);

    expect(device.services.haptics.play).toHaveBeenCalledWith('warning');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Step back into view');
  });
});

describe("today's goal", () => {
  test("adds the session to the day's minutes", async () => {
    const { performActivity } = await renderSession({ exercise: 'plank', previousSeconds: 650 });

    await performActivity('exercise', 11);

    expect(screen.getByLabelText("Today's goal: 11 of 15 minutes")).toBeVisible();
  });

  test('shows a banner for a few seconds when it is reached', async () => {
    const { performActivity } = await renderSession({ exercise: 'plank', previousSeconds: 860 });

    await performActivity('exercise', 41);
    expect(screen.getByText('Goal met')).toBeVisible();

    await performActivity('exercise', 5);
    expect(screen.queryByText('Goal met')).toBeNull();
    expect(screen.getByLabelText("Today's goal met: 15 of 15 minutes")).toBeVisible();
  });

  test('is spoken once, and not cut off by the count of the same moment', async () => {
    const session = await renderSession({ exercise: 'plank', previousSeconds: 870 });

    await session.performActivity('exercise', 46);

    expect(session.listSpokenTexts()).toEqual(['15 seconds', GOAL_MET_TEXT, '45 seconds']);
  });

  test.each([
    ['before the session is long enough to save', 895, 29],
    ['when an earlier session met it', 900, 31],
  ])('is not announced %s', async (_case, previousSeconds, seconds) => {
    const session = await renderSession({ exercise: 'plank', previousSeconds });

    await session.performActivity('exercise', seconds);

    expect(session.listSpokenTexts()).not.toContain(GOAL_MET_TEXT);
  });
});
