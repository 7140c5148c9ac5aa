import { TODAY, YESTERDAY } from '@test/dates';
import { createAccount, GOAL_SECONDS } from '@test/progress/createAccount';
import { advanceTime, flushUpdates, getButton, pressButton } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

function getRing() {
  return screen.getByRole('img', { name: /minutes today$/ });
}

describe('the ring', () => {
  test('invites a first workout on the first day', async () => {
    await createAccount().launchApp();

    expect(getRing()).toHaveAccessibleName('0 of 15 minutes today');
    expect(screen.getByText('Just 30 seconds starts your streak')).toBeVisible();
  });

  test.each([
    [30, '0 of 15 minutes today', '15 more minutes for +20 points'],
    [GOAL_SECONDS - 1, '14 of 15 minutes today', '1 more minute for +20 points'],
    [GOAL_SECONDS, '15 of 15 minutes today', 'Goal met, +20 points earned'],
  ])('shows %i effective seconds as "%s"', async (effectiveSeconds, ringLabel, message) => {
    const { api, user, launchApp } = createAccount();
    api.addSession(user, { localDate: TODAY, effectiveSeconds });

    await launchApp();

    expect(getRing()).toHaveAccessibleName(ringLabel);
    expect(screen.getByText(message)).toBeVisible();
  });

  test('shows a session from another phone after a pull to refresh', async () => {
    const { api, user, launchApp } = createAccount();
    await launchApp();
    api.addSession(user, { localDate: TODAY, effectiveSeconds: 360 });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();

    expect(getRing()).toHaveAccessibleName('6 of 15 minutes today');
  });
});

describe('streak and tier', () => {
  test('counts only the last seven days in the week row', async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, '2027-01-17', 10, GOAL_SECONDS);
    api.addStreak(user, TODAY, 3);

    await launchApp();

    expect(getButton(/^Streak/)).toHaveAccessibleName(
      'Streak: 3 days. Best streak 10. Last 7 days: 5 check-ins, 2 goal days.',
    );
  });

  test.each([
    [6, 'Tier: Bronze. 1 day to Silver. 60 points.'],
    [12, 'Tier: Silver. 9 days to Gold. 170 points.'],
    [180, 'Tier: Diamond. The top tier. 1,950 points.'],
  ])('shows a streak of %i days as "%s"', async (dayCount, expectedLabel) => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, TODAY, dayCount);

    await launchApp();

    expect(getButton(/^Tier/)).toHaveAccessibleName(expectedLabel);
  });

  test('shows a lapsed streak as 0 and bronze', async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, '2027-01-20', 9);

    await launchApp();

    expect(getButton(/^Streak: 0 days. Best streak 9./)).toBeVisible();
    expect(getButton(/^Tier: Bronze/)).toBeVisible();
    expect(screen.getByText('A new streak starts today')).toBeVisible();
  });
});

describe('a new day', () => {
  test('background overnight: ring at 0, streak kept', async () => {
    const { api, device, user, launchApp, resumeAppAt } = createAccount();
    api.addStreak(user, TODAY, 4, GOAL_SECONDS);
    await launchApp();
    await device.setOnline(false);

    await resumeAppAt('2027-01-23T07:00:00+01:00');

    expect(getRing()).toHaveAccessibleName('0 of 15 minutes today');
    expect(screen.getByText('Keep your 4-day streak going')).toBeVisible();
  });

  test('starts at midnight while Home stays open', async () => {
    const { api, device, user, launchApp } = createAccount();
    api.addSession(user, { localDate: TODAY });
    device.setTime('2027-01-22T23:59:58+01:00');
    await launchApp();

    await advanceTime(2000);

    expect(screen.getByText('Saturday 23 January')).toBeVisible();
    expect(getRing()).toHaveAccessibleName('0 of 15 minutes today');
  });
});

describe('unsent sessions', () => {
  async function launchWithFailedSession() {
    const account = createAccount();
    account.api.setFault('createSession', 'validationFailed');
    await account.saveUnsentSession({ effectiveSeconds: 300 });
    await account.launchApp();
    return account;
  }

  test('counts a pending session, and says that it is waiting', async () => {
    const { api, launchApp, saveUnsentSession } = createAccount();
    api.setFault('createSession', 'unreachable');
    await saveUnsentSession({ effectiveSeconds: 300 });

    await launchApp();

    expect(getRing()).toHaveAccessibleName('5 of 15 minutes today');
    expect(screen.getByText('1 workout saved, waiting to send')).toBeVisible();
  });

  test('shows a failed session without counting it', async () => {
    await launchWithFailedSession();

    expect(screen.getByText(/from 22 Jan couldn't be sent/)).toBeVisible();
    expect(getRing()).toHaveAccessibleName('0 of 15 minutes today');
  });

  test('sends a failed session again on Retry', async () => {
    const { api, user } = await launchWithFailedSession();
    api.setFault('createSession', null);

    await pressButton('Retry');

    expect(user.sessions).toHaveLength(1);
    expect(screen.queryByText(/couldn't be sent/)).toBeNull();
  });

  test('deletes a failed session after a confirmation', async () => {
    await launchWithFailedSession();

    await pressButton('Delete');
    await pressButton('Delete workout');

    expect(screen.queryByText(/couldn't be sent/)).toBeNull();
  });

  test('keeps a failed session when the deletion is cancelled', async () => {
    await launchWithFailedSession();

    await pressButton('Delete');
    await pressButton('Keep it');

    expect(screen.getByText(/couldn't be sent/)).toBeVisible();
  });

  test('shows an error when the retry cannot be stored', async () => {
    const { device } = await launchWithFailedSession();
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent(/Free up some space/);
  });
});

describe('loading', () => {
  test('offers Start while the figures load', async () => {
    const { api, launchApp } = createAccount();
    api.holdReplies('getProgress');

    await launchApp();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(getButton('Start')).toBeEnabled();
  });

  test('loads on Retry after an error', async () => {
    const { api, launchApp } = createAccount();
    api.setFault('getProgress', 'internalError');
    await launchApp();
    api.setFault('getProgress', null);

    await pressButton('Retry');

    expect(getRing()).toBeVisible();
  });

  test('shows the stored figures at an offline launch', async () => {
    const { api, device, user, launchApp } = createAccount();
    api.addStreak(user, YESTERDAY, 2);
    const { unmount } = await launchApp();
    unmount();
    await device.setOnline(false);

    await launchApp();

    expect(getButton(/^Streak: 2 days/)).toBeVisible();
    expect(screen.getByText("You're offline. Workouts still count.")).toBeVisible();
  });
});

describe('navigation', () => {
  test.each([
    ['Start', '/exercises'],
    ['Settings', '/settings'],
  ])('%s opens %s', async (buttonName, expectedPath) => {
    await createAccount().launchApp();

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  test.each([/^Streak/, /^Tier/])("the card %s opens the user's progress", async (cardName) => {
    const { user, launchApp } = createAccount();
    await launchApp();

    await pressButton(cardName);

    expect(screen).toHavePathname(`/progress/${user.id}`);
  });
});
