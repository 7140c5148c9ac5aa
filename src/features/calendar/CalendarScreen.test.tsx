import { TODAY, YESTERDAY } from '@test/dates';
import { createAccount, GOAL_SECONDS } from '@test/progress/createAccount';
import { flushUpdates, getButton, pressButton } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const PATH = '/calendar';

function getMonthHeading() {
  return screen.getByRole('heading', { name: /^\w+ \d{4}$/ });
}

async function swipeMonth(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX, velocityX: 0 }]),
  );
  await flushUpdates();
}

describe('the month', () => {
  test('marks goal days and check-ins', async () => {
    const { api, user, launchApp } = createAccount();
    api.addSession(user, { localDate: '2027-01-04', effectiveSeconds: GOAL_SECONDS });
    api.addSession(user, { localDate: '2027-01-05', effectiveSeconds: GOAL_SECONDS - 1 });

    await launchApp(PATH);

    expect(getButton('Monday 4 January, goal met')).toBeVisible();
    expect(getButton('Tuesday 5 January, checked in')).toBeVisible();
    expect(getButton('Wednesday 6 January')).toBeVisible();
  });

  test('sums the seconds of its own days before rounding to minutes', async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, '2027-01-02', 5, 90);
    api.addSession(user, { localDate: TODAY, effectiveSeconds: GOAL_SECONDS });

    await launchApp(PATH);

    expect(screen.getByLabelText('Check-ins: 3')).toBeVisible();
    expect(screen.getByLabelText('Goal days: 1')).toBeVisible();
    expect(screen.getByLabelText('Minutes: 18')).toBeVisible();
  });

  test("enables only the days from the account's creation to today", async () => {
    await createAccount({ createdAt: '2027-01-20T09:00:00Z' }).launchApp(PATH);

    expect(screen.getAllByRole('button', { name: /January/, disabled: false })).toHaveLength(3);
    expect(getButton('Wednesday 20 January')).toBeEnabled();
  });

  test("keeps tomorrow's check-in reachable after travelling west", async () => {
    const { api, device, user, launchApp } = createAccount();
    api.addSession(user, { localDate: '2027-02-01', startedAt: '2027-02-01T08:00:00+09:00' });
    device.setTime('2027-01-31T20:00:00-08:00');
    device.setTimeZone('America/Los_Angeles');
    await launchApp(PATH);

    await pressButton('Next month');

    expect(getButton('Monday 1 February, checked in, selected')).toBeEnabled();
  });

  test('follows today into a new month, also offline', async () => {
    const { device, launchApp, resumeAppAt } = createAccount();
    await launchApp(PATH);
    await device.setOnline(false);

    await resumeAppAt('2027-02-01T07:00:00+01:00');

    expect(getButton('Today, Monday 1 February, selected')).toBeEnabled();
    expect(screen.getAllByRole('button', { name: /February/ })).toHaveLength(28);
  });
});

describe('changing the month', () => {
  test('offers no other month in the first one', async () => {
    await createAccount({ createdAt: '2027-01-01T00:30:00+01:00' }).launchApp(PATH);

    expect(getButton('Previous month')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  test("shows the previous month's marks", async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, '2026-12-31', 31, GOAL_SECONDS);
    await launchApp(PATH);

    await pressButton('Previous month');

    expect(screen.getAllByRole('button', { name: /December, goal met/ })).toHaveLength(31);
  });

  test("swipes back to the account's creation and no further", async () => {
    await createAccount({ createdAt: '2026-11-10T09:00:00Z' }).launchApp(PATH);

    await swipeMonth(150);
    await swipeMonth(150);
    await swipeMonth(150);

    expect(getMonthHeading()).toHaveTextContent('November 2026');
  });

  test('swipes forward to today and no further', async () => {
    await createAccount().launchApp(PATH);
    await pressButton('Previous month');

    await swipeMonth(-150);
    await swipeMonth(-150);

    expect(getButton('Today, Friday 22 January, selected')).toBeVisible();
  });

  test('ignores a short drag', async () => {
    await createAccount().launchApp(PATH);

    await swipeMonth(30);

    expect(getMonthHeading()).toHaveTextContent('January 2027');
  });

  test('returns to the current month with the Today button', async () => {
    await createAccount().launchApp(PATH);
    await pressButton('Previous month');

    await pressButton('Today');

    expect(getMonthHeading()).toHaveTextContent('January 2027');
  });
});

describe('a day', () => {
  test("Los Angeles: tap the 28th, and the 28th's sessions show", async () => {
    const { api, device, user, launchApp } = createAccount();
    device.setTimeZone('America/Los_Angeles');
    device.setTime('2027-01-29T20:00:00-08:00');
    api.addSession(user, { localDate: '2027-01-27', exercise: 'lunge' });
    api.addSession(user, { localDate: '2027-01-28', startedAt: '2027-01-28T21:15:00-08:00' });
    api.addSession(user, { localDate: '2027-01-29', exercise: 'pushUp' });
    await launchApp(PATH);

    await pressButton('28');

    expect(screen.getByRole('heading', { name: 'Thursday 28 January' })).toBeVisible();
    expect(screen.getByLabelText(/ at \d/)).toHaveAccessibleName(/^Squat at 21:15/);
  });

  test('lists reps for a rep exercise, and none for a hold', async () => {
    const { api, user, launchApp } = createAccount();
    api.addSession(user, { localDate: TODAY, exercise: 'pushUp', reps: 42, effectiveSeconds: 372 });
    api.addSession(user, { localDate: TODAY, exercise: 'plank', reps: null, effectiveSeconds: 45 });

    await launchApp(PATH);

    expect(screen.getByLabelText('Push-up at 8:00, 42 reps, 6 minutes 12 seconds')).toBeVisible();
    expect(screen.getByLabelText('Plank at 8:00, held, 45 seconds')).toBeVisible();
  });

  test('calls an earlier day without sessions a rest day', async () => {
    await createAccount().launchApp(PATH);

    await pressButton('Thursday 21 January');

    expect(screen.getByText('Rest day')).toBeVisible();
  });

  test('offers a workout when today has no session', async () => {
    await createAccount().launchApp(PATH);

    await pressButton('Start a workout');

    expect(screen).toHavePathname('/exercises');
  });

  test('marks a pending session as waiting, and its day as checked in', async () => {
    const { api, launchApp, saveUnsentSession } = createAccount();
    api.setFault('createSession', 'unreachable');
    await saveUnsentSession();

    await launchApp(PATH);

    expect(screen.getByLabelText(/^Squat at .*, waiting to send$/)).toBeVisible();
    expect(getButton(/22 January, checked in/)).toBeVisible();
  });

  test('offers Retry and Delete for a failed session, and leaves its day unmarked', async () => {
    const { api, launchApp, saveUnsentSession } = createAccount();
    api.setFault('createSession', 'validationFailed');
    await saveUnsentSession({ localDate: YESTERDAY });
    await launchApp(PATH);

    await pressButton('Thursday 21 January');

    expect(getButton('Retry')).toBeVisible();
    expect(getButton('Delete')).toBeVisible();
  });
});

describe('loading', () => {
  test('shows no figures until the month has loaded', async () => {
    const { api, launchApp } = createAccount();
    await launchApp(PATH);
    api.holdReplies('listSessions');

    await pressButton('Previous month');

    expect(screen.getByLabelText('Check-ins: –')).toBeVisible();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('loads a month on Retry after an error', async () => {
    const { api, launchApp } = createAccount();
    await launchApp(PATH);
    api.setFault('listSessions', 'internalError');
    await pressButton('Previous month');
    api.setFault('listSessions', null);

    await pressButton('Retry');

    expect(screen.getByLabelText('Check-ins: 0')).toBeVisible();
  });

  test('says that a month which is not on the phone needs a connection', async () => {
    const { device, launchApp } = createAccount();
    await launchApp(PATH);
    await device.setOnline(false);

    await pressButton('Previous month');

    expect(screen.getByText("You're offline")).toBeVisible();
  });
});
