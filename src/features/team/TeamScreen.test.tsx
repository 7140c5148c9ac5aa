import { screen } from '@testing-library/react-native';

import { addTeam, removeMember, setMinimum } from '@test/api/fakeTeams';
import { TODAY } from '@test/dates';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { addPendingSession, createTeamFixture, namesInOtherScripts } from '@test/team/teamFixture';

const path = '/team';

function listMemberLabels() {
  return screen
    .getAllByRole('button', { name: /-day streak/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('without a team', () => {
  test.each([
    ['/', 'Create team', '/create-team'],
    ['/', 'Join with code', '/join-team'],
    [path, 'Create team', '/create-team'],
    [path, 'Join with code', '/join-team'],
  ])('at %s, "%s" opens %s', async (startPath, buttonName, expectedPath) => {
    const { device, soloUser } = createTeamFixture();
    const { getPathname } = await renderApp(device, { user: soloUser, path: startPath });

    await pressButton(buttonName);

    expect(getPathname()).toBe(expectedPath);
  });
});

describe('members', () => {
  test("lists each member's status, minutes and streak, with the most minutes first", async () => {
    const { device, api, owner, member } = createTeamFixture();
    api.addSession(owner, { localDate: TODAY, effectiveSeconds: 899 });
    api.addStreak(member, TODAY, 4, 900);

    await renderApp(device, { user: owner, path });

    expect(listMemberLabels()).toEqual([
      'Maya, Goal met, 15 minutes, 4-day streak',
      'You, Owner, Trained, 14 minutes, 1-day streak',
      'Jonas, Not yet, 0 minutes, 0-day streak',
    ]);
  });

  test("shows a member's own today, and says that it differs", async () => {
    const { device, api, owner, member } = createTeamFixture();
    member.timezone = 'America/Los_Angeles';
    api.addSession(member, { localDate: '2027-01-21' });

    await renderApp(device, { user: owner, path });

    expect(listMemberLabels()[0]).toBe(
      'Maya, Trained, 5 minutes, 1-day streak, Still Thursday there',
    );
  });

  test("opens a member's progress", async () => {
    const { device, owner, member } = createTeamFixture();
    const { getPathname } = await renderApp(device, { user: owner, path });

    await pressButton(/^Maya,/);

    expect(getPathname()).toBe(`/progress/${member.id}`);
  });

  test.each(namesInOtherScripts)('shows the name %s as typed', async (displayName) => {
    const { device, owner } = createTeamFixture(['Alex', displayName]);

    await renderApp(device, { user: owner, path });

    expect(screen.getByText(displayName)).toBeVisible();
  });

  test("Home's card counts who has trained, and opens the Team tab", async () => {
    const { device, api, owner, member } = createTeamFixture();
    api.addSession(member, { localDate: TODAY });
    const { getPathname } = await renderApp(device, { user: owner });

    await pressButton('Morning Crew, 1 of 3 trained');

    expect(getPathname()).toBe(path);
  });
});

describe('summary', () => {
  test('shows the size of a full team and its minimum', async () => {
    const { device, owner } = createTeamFixture(['Alex', 'Maya', 'Jonas', 'Priya', 'Theo']);

    await renderApp(device, { user: owner, path });

    expect(screen.getByText('5/5 members · 15 min a day')).toBeVisible();
  });

  test("shows the team's tier", async () => {
    const { device, api, owner, member } = createTeamFixture(['Alex', 'Maya']);
    api.addStreak(member, TODAY, 7, 900);

    await renderApp(device, { user: owner, path });

    expect(screen.getByText('Silver team')).toBeVisible();
  });

  test('shows seven days of team minutes, with 0 for a day without any', async () => {
    const { device, api, owner, member } = createTeamFixture();
    api.addStreak(member, TODAY, 2, 600);

    await renderApp(device, { user: owner, path });

    expect(
      screen.getByLabelText(/: Sat 0, Sun 0, Mon 0, Tue 0, Wed 0, Thu 10, Today 10$/),
    ).toBeVisible();
  });

  test('tells a member about a minimum that starts tomorrow', async () => {
    const { device, api, team, member } = createTeamFixture();
    setMinimum(api.store, team, 30);

    await renderApp(device, { user: member, path });

    expect(screen.getByText(/^30 min a day starts tomorrow/)).toBeVisible();
  });

  test('offers no settings to a member', async () => {
    const { device, member } = createTeamFixture();

    await renderApp(device, { user: member, path });

    expect(screen.getByText('Morning Crew')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Team settings' })).toBeNull();
  });
});

describe.each([
  ['the only member', ['Alex']],
  ['a member who is not the owner', ['Alex', 'Maya']],
])('the invite code, for %s', (_, displayNames) => {
  async function renderTeamTab() {
    const { device, owner, member = owner } = createTeamFixture(displayNames);
    await renderApp(device, { user: member, path });
    return device.services.sharing;
  }

  test('is copied with its leading zero', async () => {
    const sharing = await renderTeamTab();

    await pressButton('Copy code');

    expect(sharing.copyText).toHaveBeenCalledWith('048213');
    expect(screen.getByRole('button', { name: 'Copied' })).toBeVisible();
  });

  test('is shared as text, once for a double tap', async () => {
    const sharing = await renderTeamTab();
    sharing.shareText.mockReturnValue(new Promise(() => {}));

    await pressButton('Share code');
    await pressButton('Share code');

    expect(sharing.shareText.mock.calls).toEqual([
      ['Join Morning Crew on Tallyfive with the code 048213'],
    ]);
  });

  test('reports a share sheet that fails to open', async () => {
    const sharing = await renderTeamTab();
    sharing.shareText.mockRejectedValue(new Error('No share target'));

    await pressButton('Share code');

    expect(screen.getByText("Couldn't open sharing. Copy the code instead.")).toBeVisible();
  });
});

test.each([
  [['Alex'], ['048 213', 'You']],
  [
    ['Alex', 'Maya'],
    ['You', '048 213'],
  ],
])(
  'with the members %j, orders the code and the list as %j',
  async (displayNames, expectedTexts) => {
    const { device, owner } = createTeamFixture(displayNames);

    await renderApp(device, { user: owner, path });

    const texts = screen.getAllByText(/^(048 213|You)$/).map((text) => text.props.children);
    expect(texts).toEqual(expectedTexts);
  },
);

describe('leaving', () => {
  test.each([
    ['member', ['Alex', 'Maya'], /need the invite code/],
    ['owner', ['Alex', 'Maya', 'Jonas'], /The team passes to Maya/],
    ['owner', ['Alex'], /the team will be deleted/],
  ] as const)('tells the %s of %j the consequence', async (role, displayNames, expectedText) => {
    const fixture = createTeamFixture([...displayNames]);
    await renderApp(fixture.device, { user: fixture[role], path });

    await pressButton('Leave team');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('ends on the no-team state, not on the removal message', async () => {
    const { device, member } = createTeamFixture();
    await renderApp(device, { user: member, path });

    await pressButton('Leave team');
    await pressButton('Leave');

    expect(member.teamId).toBeNull();
    expect(screen.getByRole('button', { name: 'Create team' })).toBeVisible();
  });

  test('sends a pending session first', async () => {
    const { device, api, member } = createTeamFixture();
    await addPendingSession(device, member);
    await renderApp(device, { user: member, path });
    api.setFault('createSession', null);

    await pressButton('Leave team');
    await pressButton('Leave');

    expect(member).toMatchObject({ teamId: null, sessions: [{ localDate: TODAY }] });
  });

  test('fails with a message while a session cannot be sent', async () => {
    const { device, team, member } = createTeamFixture();
    await addPendingSession(device, member);
    await renderApp(device, { user: member, path });

    await pressButton('Leave team');
    await pressButton('Leave');

    expect(member.teamId).toBe(team.id);
    expect(screen.getByText(/^Can't reach Tallyfive/)).toBeVisible();
  });
});

describe('after a removal by the owner', () => {
  async function renderRemovedMember() {
    const { device, api, team, member } = createTeamFixture();
    const { unmount } = await renderApp(device, { user: member, path });
    removeMember(api.store, team, member);
    await advanceTime(30_000);
    await screen.findByText("You're no longer in Morning Crew");
    return { device, unmount };
  }

  test('hides the former teammates', async () => {
    await renderRemovedMember();

    expect(screen.queryByText('Jonas')).toBeNull();
  });

  test('still says so on Home after a relaunch', async () => {
    const { device, unmount } = await renderRemovedMember();
    unmount();

    await renderApp(device);

    expect(screen.getByText("You're no longer in Morning Crew")).toBeVisible();
  });

  test('shows the no-team state once acknowledged', async () => {
    await renderRemovedMember();

    await pressButton('Got it');

    expect(screen.getByRole('button', { name: 'Join with code' })).toBeVisible();
  });
});

test('follows a change of team that the user made on another phone', async () => {
  const { device, api, team, member } = createTeamFixture();
  await renderApp(device, { user: member, path });
  removeMember(api.store, team, member);
  addTeam(api.store, member, { name: 'Lunch Club' });

  await advanceTime(30_000);

  expect(await screen.findByText('Lunch Club')).toBeVisible();
});
