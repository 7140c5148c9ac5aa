import { addMember, addTeam, removeMember } from '@test/api/fakeTeams';
import { TODAY, YESTERDAY } from '@test/dates';
import { createAccount, GOAL_SECONDS } from '@test/progress/createAccount';
import { flushUpdates, pressButton } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function createAccountWithTeammate() {
  const account = createAccount();
  const { store, addUser } = account.api;
  const team = addTeam(store, account.user);
  const teammate = addUser({ displayName: 'Jonas' });
  addMember(store, team, teammate);
  return { ...account, teammate, removeTeammate: () => removeMember(store, team, teammate) };
}

function listEntryLabels() {
  return screen.getAllByLabelText(/, \+\d+ points/).map((row) => row.props['aria-label']);
}

describe('Member Progress', () => {
  test("shows a teammate's tier, streaks and points", async () => {
    const { api, teammate, launchApp } = createAccountWithTeammate();
    api.addStreak(teammate, '2027-01-10', 10);
    api.addStreak(teammate, TODAY, 8);

    await launchApp(`/progress/${teammate.id}`);

    expect(screen.getByRole('heading', { name: 'Jonas' })).toBeVisible();
    expect(screen.getByLabelText('Silver tier, 2 of 5')).toBeVisible();
    expect(screen.getByLabelText('Day streak: 8')).toBeVisible();
    expect(screen.getByLabelText('Best: 10')).toBeVisible();
    expect(screen.getByLabelText('Points: 280')).toBeVisible();
  });

  test('charts only the last 30 days', async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, TODAY, 40, GOAL_SECONDS);

    await launchApp(`/progress/${user.id}`);

    expect(screen.getByLabelText('Last 30 days: 450 minutes, 30 goal days')).toBeVisible();
  });

  test('lists the four newest points entries', async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, TODAY, 7, GOAL_SECONDS);

    await launchApp(`/progress/${user.id}`);

    expect(listEntryLabels()).toEqual([
      'Streak bonus, +50 points, Today',
      'Goal day, +20 points, Today',
      'Check-in, +10 points, Today',
      'Goal day, +20 points, Yesterday',
    ]);
  });

  test('tells a new member how to earn points and the first poster', async () => {
    const { user, launchApp } = createAccount();

    await launchApp(`/progress/${user.id}`);

    expect(screen.getByText(/^A check-in earns 10 points/)).toBeVisible();
    expect(screen.getByText('Next: 3-day streak')).toBeVisible();
  });

  test("reopens a poster from the user's own milestones", async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, TODAY, 15);
    await launchApp(`/progress/${user.id}`);

    await pressButton(/^Silver tier · 7 days/);

    expect(screen.getByLabelText(/^Poster: 7 days in a row · Silver tier/)).toBeVisible();
  });

  test('shows more than ten milestones on request', async () => {
    const { api, user, launchApp } = createAccount();
    api.addStreak(user, '2026-10-01', 60);
    api.addStreak(user, TODAY, 60);
    await launchApp(`/progress/${user.id}`);
    expect(screen.getAllByText('3-day streak')).toHaveLength(1);

    await pressButton('Show earlier');

    expect(screen.getAllByText('3-day streak')).toHaveLength(2);
  });

  test('shows no milestones for a teammate', async () => {
    const { teammate, launchApp } = createAccountWithTeammate();

    await launchApp(`/progress/${teammate.id}`);

    expect(screen.getByRole('heading', { name: 'Points' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Milestones' })).toBeNull();
  });

  test("opens the same member's Points History", async () => {
    const { teammate, launchApp } = createAccountWithTeammate();
    await launchApp(`/progress/${teammate.id}`);

    await pressButton('See all points');

    expect(screen).toHavePathname(`/points/${teammate.id}`);
  });
});

describe('Points History', () => {
  async function launchWithYearOfEntries() {
    const account = createAccount();
    account.api.addStreak(account.user, TODAY, 365);
    await account.launchApp(`/points/${account.user.id}`);
    return account;
  }

  async function scrollToEnd() {
    fireEvent(screen.getByTestId('points-list'), 'endReached');
    await flushUpdates();
  }

  function countLoadedDays() {
    return screen.getByTestId('points-list').props.data.length;
  }

  test('lists entries newest first, each with the running total', async () => {
    const { api, user, launchApp } = createAccount();
    api.addSession(user, { localDate: YESTERDAY });
    api.addSession(user, { localDate: TODAY, effectiveSeconds: GOAL_SECONDS });

    await launchApp(`/points/${user.id}`);

    expect(listEntryLabels()).toEqual([
      'Goal day, +20 points, Total 40',
      'Check-in, +10 points, Total 20',
      'Check-in, +10 points, Total 10',
    ]);
  });

  test('counts a pending entry in the total, and marks it as waiting', async () => {
    const { api, user, launchApp, saveUnsentSession } = createAccount();
    api.addSession(user, { localDate: YESTERDAY });
    api.setFault('createSession', 'unreachable');
    await saveUnsentSession();

    await launchApp(`/points/${user.id}`);

    expect(screen.getByLabelText('20 points in total')).toBeVisible();
    expect(listEntryLabels()[0]).toBe('Check-in, +10 points, Total 20, waiting to send');
  });

  test('offers a workout when the user has no points', async () => {
    const { user, launchApp } = createAccount();
    await launchApp(`/points/${user.id}`);

    await pressButton('Start a workout');

    expect(screen).toHavePathname('/exercises');
  });

  test('loads one more page of a year at the end of the list', async () => {
    await launchWithYearOfEntries();
    const pageDayCount = countLoadedDays();

    await scrollToEnd();

    expect(countLoadedDays()).toBe(2 * pageDayCount);
  });

  test('does not request a failed page again by itself', async () => {
    const { api } = await launchWithYearOfEntries();
    api.setFault('listPoints', 'internalError');
    await scrollToEnd();
    const requestCount = api.requests.length;

    await scrollToEnd();

    expect(api.requests).toHaveLength(requestCount);
  });

  test('loads a page that failed on Retry', async () => {
    const { api } = await launchWithYearOfEntries();
    const pageDayCount = countLoadedDays();
    api.setFault('listPoints', 'internalError');
    await scrollToEnd();
    api.setFault('listPoints', null);

    await pressButton('Retry');

    expect(countLoadedDays()).toBe(2 * pageDayCount);
  });
});

describe.each([
  ['/progress', 'getProgress'],
  ['/points', 'listPoints'],
] as const)('%s of a teammate', (route, operationId) => {
  function createScenario() {
    const account = createAccountWithTeammate();
    account.api.addSession(account.teammate, { localDate: TODAY });
    return { ...account, openScreen: () => account.launchApp(`${route}/${account.teammate.id}`) };
  }

  test('shows a skeleton while loading', async () => {
    const { api, openScreen } = createScenario();
    api.holdReplies(operationId);

    await openScreen();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('loads on Retry after an error', async () => {
    const { api, openScreen } = createScenario();
    api.setFault(operationId, 'internalError');
    await openScreen();
    api.setFault(operationId, null);

    await pressButton('Retry');

    expect(screen.getByText('Check-in')).toBeVisible();
  });

  test('keeps the figures offline, and says so', async () => {
    const { device, openScreen } = createScenario();
    await openScreen();

    await device.setOnline(false);

    expect(screen.getByText('Check-in')).toBeVisible();
    expect(screen.getByText('Offline. This may be out of date.')).toBeVisible();
  });

  test('keeps the figures when a refresh fails, and says so', async () => {
    const { api, openScreen, resumeAppAt } = createScenario();
    await openScreen();
    api.setFault(operationId, 'internalError');

    await resumeAppAt('2027-01-22T09:00:00+01:00');

    expect(screen.getByText('Check-in')).toBeVisible();
    expect(screen.getByText("Couldn't refresh just now.")).toBeVisible();
  });

  test('leads to the Team tab once the teammate has left', async () => {
    const { openScreen, removeTeammate } = createScenario();
    removeTeammate();
    await openScreen();

    await pressButton('Go to Team');

    expect(screen).toHavePathname('/team');
  });

  test('hides the figures once the teammate has left', async () => {
    const { openScreen, removeTeammate, resumeAppAt } = createScenario();
    await openScreen();
    removeTeammate();

    await resumeAppAt('2027-01-22T09:00:00+01:00');

    expect(screen.getByText('No longer teammates')).toBeVisible();
    expect(screen.queryByText('Check-in')).toBeNull();
  });
});
