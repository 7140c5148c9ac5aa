import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { TestDevice } from '@test/createTestDevice';
import { TODAY } from '@test/dates';
import { advanceTime, flushUpdates, pressButton, pressControl, renderApp } from '@test/renderApp';
import { addPendingSession, createTeamFixture, listRequestBodies } from '@test/team/teamFixture';

const path = '/team';

async function refocusTab() {
  await pressControl('tab', 'Calendar');
  await pressControl('tab', 'Team');
}

async function resumeApp(device: TestDevice) {
  await device.setForeground(false);
  await device.setForeground(true);
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

describe('refreshing', () => {
  test.each<[string, (device: TestDevice) => Promise<void>]>([
    ['on focus', refocusTab],
    ['on foreground', resumeApp],
    ['on pull', pullToRefresh],
    ['after 30 seconds', () => advanceTime(30_000)],
  ])("shows a teammate's new session %s", async (_, triggerRefresh) => {
    const { device, api, owner, member } = createTeamFixture();
    await renderApp(device, { user: owner, path });
    api.addSession(member, { localDate: TODAY });

    await triggerRefresh(device);
    await flushUpdates();

    expect(screen.getByText('1 of 3 trained')).toBeVisible();
  });

  test('reads the team after an own session has synced', async () => {
    const { device, api, owner } = createTeamFixture(['Alex']);
    await addPendingSession(device, owner, { effectiveSeconds: 900 });
    await renderApp(device, { user: owner, path });
    api.setFault('createSession', null);

    await advanceTime(20_000);

    expect(screen.getByText(/^14% of goals met/)).toBeVisible();
  });

  test.each<[string, (device: TestDevice) => Promise<void>]>([
    ['on the Calendar tab', () => pressControl('tab', 'Calendar')],
    ['in the background', (device) => device.setForeground(false)],
  ])('does not poll %s', async (_, hideTeamTab) => {
    const { device, owner } = createTeamFixture();
    await renderApp(device, { user: owner, path });
    await hideTeamTab(device);
    const readCount = listRequestBodies(device, 'getTeam').length;

    await advanceTime(90_000);

    expect(listRequestBodies(device, 'getTeam')).toHaveLength(readCount);
  });
});

describe('an own pending session', () => {
  test("counts in the user's row, marked as waiting", async () => {
    const { device, member } = createTeamFixture();
    await addPendingSession(device, member, { effectiveSeconds: 960 });

    await renderApp(device, { user: member, path });

    expect(
      screen.getByLabelText('You, Goal met, 16 minutes, 1-day streak, Waiting to send'),
    ).toBeVisible();
  });

  test("counts on Home's card", async () => {
    const { device, member } = createTeamFixture();
    await addPendingSession(device, member);

    await renderApp(device, { user: member });

    expect(screen.getByText('1 of 3 trained')).toBeVisible();
  });

  test.each(['unreachable', 'lostReply'] as const)(
    'counts once in the trend with the fault %s',
    async (fault) => {
      const { device, api, owner, member } = createTeamFixture();
      api.addSession(owner, { localDate: TODAY, effectiveSeconds: 600 });
      api.addSession(member, { localDate: TODAY, effectiveSeconds: 120 });
      await addPendingSession(device, member, { effectiveSeconds: 300 });
      api.setFault('createSession', fault);
      await renderApp(device, { user: member, path });

      await refocusTab();

      expect(screen.getByLabelText(/Thu 0, Today 17$/)).toBeVisible();
    },
  );

  test("is summed with the team's seconds before the trend rounds down", async () => {
    const { device, api, owner, member } = createTeamFixture();
    api.addSession(owner, { localDate: TODAY, effectiveSeconds: 645 });
    await addPendingSession(device, member, { effectiveSeconds: 45 });

    await renderApp(device, { user: member, path });

    expect(screen.getByLabelText(/Thu 0, Today 11$/)).toBeVisible();
  });
});

describe('relaunched offline', () => {
  async function relaunchOffline(isoTime: string) {
    const { device, api, owner, member } = createTeamFixture();
    api.addSession(member, { localDate: TODAY, effectiveSeconds: 900 });
    const { unmount } = await renderApp(device, { user: owner, path });
    unmount();
    await device.setOnline(false);
    device.setTime(isoTime);
    await renderApp(device, { path });
  }

  test('shows the cached team with the time of its last update', async () => {
    await relaunchOffline('2027-01-22T15:00:00Z');

    expect(screen.getByLabelText(/^Maya, Goal met, 15 minutes/)).toBeVisible();
    expect(screen.getByText('Last updated 7:42')).toBeVisible();
  });

  test("does not show yesterday's status as today's", async () => {
    await relaunchOffline('2027-01-23T06:00:00Z');

    expect(screen.getByLabelText('Maya, Not yet, 0 minutes, 1-day streak')).toBeVisible();
  });

  test("ends the trend on the viewer's new date", async () => {
    await relaunchOffline('2027-01-23T06:00:00Z');

    expect(screen.getByLabelText(/: Sun 0, .* Fri 15, Today 0$/)).toBeVisible();
  });
});

describe('a slow or failed read', () => {
  test('shows a skeleton while nothing is cached', async () => {
    const { device, api, owner } = createTeamFixture();
    api.holdReplies('getTeam');

    await renderApp(device, { user: owner, path });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test.each([path, '/'])('can be retried at %s', async (startPath) => {
    const { device, api, owner } = createTeamFixture();
    api.setFault('getTeam', 'internalError');
    await renderApp(device, { user: owner, path: startPath });
    api.setFault('getTeam', null);

    await pressButton('Retry');

    expect(screen.getByText('0 of 3 trained')).toBeVisible();
  });

  test.each(['internalError', 'captivePortal'] as const)(
    'keeps the cached team with the fault %s, and offers Retry',
    async (fault) => {
      const { device, api, owner } = createTeamFixture();
      await renderApp(device, { user: owner, path });
      api.setFault('getTeam', fault);

      await refocusTab();

      expect(screen.getByText('Maya')).toBeVisible();
      expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    },
  );
});
