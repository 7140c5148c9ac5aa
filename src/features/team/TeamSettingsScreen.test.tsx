import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@test/renderApp';
import { addPendingSession, createTeamFixture } from '@test/team/teamFixture';

async function openSettings(fixture = createTeamFixture()) {
  const app = await renderApp(fixture.device, { user: fixture.owner, path: '/team' });
  await pressButton('Team settings');
  return { ...fixture, ...app };
}

async function saveName(name: string) {
  await typeText('Team name', name);
  await pressButton('Save');
}

test('sends a member who opens the link to the Team tab', async () => {
  const { device, member } = createTeamFixture();

  const { getPathname } = await renderApp(device, { user: member, path: '/team-settings' });

  expect(getPathname()).toBe('/team');
});

describe('name and minimum', () => {
  test('shows a saved name on the Team tab', async () => {
    await openSettings();

    await saveName('Lunch Club');
    await pressButton('Back');

    expect(screen.getByText('Lunch Club')).toBeVisible();
  });

  test('confirms a save briefly', async () => {
    await openSettings();

    await saveName('Lunch Club ');
    expect(screen.getByText('Changes saved')).toBeVisible();

    await advanceTime(2_500);
    expect(screen.queryByText('Changes saved')).toBeNull();
  });

  test('says that a saved minimum starts tomorrow', async () => {
    await openSettings();

    await typeText('Daily minimum in minutes', '30');
    await pressButton('Save');

    expect(
      screen.getByText("30 min a day starts tomorrow. Today's goal is still 15 min."),
    ).toBeVisible();
  });

  test('refuses an invalid name', async () => {
    const { team } = await openSettings();

    await saveName('L');

    expect(screen.getByText('Use at least 2 characters')).toBeVisible();
    expect(team.name).toBe('Morning Crew');
  });

  test('keeps the typed name through a failed save and a refresh', async () => {
    const { api } = await openSettings();
    api.setFault('updateTeam', 'internalError');

    await saveName('Lunch Club');
    await advanceTime(30_000);

    expect(screen.getByText(/^Something went wrong on our side/)).toBeVisible();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Lunch Club');
  });

  test('asks before discarding an edit', async () => {
    await openSettings();
    await pressButton('More minutes');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('a new code', () => {
  test('is shown once confirmed', async () => {
    await openSettings();

    await pressButton('New code');
    await pressButton('Get a new code');

    expect(screen.getByText('048 214')).toBeVisible();
  });

  test('is not overwritten by the late reply to an earlier read', async () => {
    const { api } = await openSettings();
    const releaseReplies = api.holdReplies('getTeam');
    await advanceTime(30_000);
    await pressButton('New code');
    await pressButton('Get a new code');

    releaseReplies();
    await flushUpdates();

    expect(screen.getByText('048 214')).toBeVisible();
  });
});

describe('removing a member', () => {
  test('takes them off the list', async () => {
    const { member } = await openSettings();

    await pressButton('Remove Maya');
    await pressButton('Remove');

    expect(member.teamId).toBeNull();
    expect(screen.getByText('2/5 members')).toBeVisible();
  });

  test.each([
    ['Get a new code', '048214'],
    ['Keep the code', '048213'],
  ])('offers a new code, and "%s" results in %s', async (buttonName, expectedCode) => {
    const { team } = await openSettings();
    await pressButton('Remove Maya');
    await pressButton('Remove');

    await pressButton(buttonName);

    expect(team.inviteCode).toBe(expectedCode);
  });

  test('offers a new code when a retry follows a lost reply', async () => {
    const { api } = await openSettings();
    api.setFault('removeMember', 'lostReply');
    await pressButton('Remove Maya');
    await pressButton('Remove');
    api.setFault('removeMember', null);

    await pressButton('Remove');

    expect(screen.getByRole('button', { name: 'Get a new code' })).toBeVisible();
  });
});

describe('transferring ownership', () => {
  test('makes the chosen member the owner, and returns to the Team tab', async () => {
    await openSettings();

    await pressButton('Transfer ownership');
    await pressControl('radio', 'Jonas');
    await pressButton('Make owner');

    expect(screen.getByLabelText(/^Jonas, Owner/)).toBeVisible();
  });

  test('is not offered to the only member', async () => {
    await openSettings(createTeamFixture(['Alex']));

    expect(screen.queryByText('Transfer ownership')).toBeNull();
  });
});

describe('deleting the team', () => {
  test('ends on the no-team state, also with an unsaved edit', async () => {
    const { api } = await openSettings();
    await pressButton('More minutes');

    await pressButton('Delete team');
    await pressButton('Delete for everyone');

    expect(api.store.teams).toEqual([]);
    expect(screen.getByRole('button', { name: 'Create team' })).toBeVisible();
  });

  test('sends a pending session first', async () => {
    const fixture = createTeamFixture();
    await addPendingSession(fixture.device, fixture.owner);
    const { api, owner } = await openSettings(fixture);
    api.setFault('createSession', null);

    await pressButton('Delete team');
    await pressButton('Delete for everyone');

    expect(owner.sessions).toHaveLength(1);
  });

  test('does nothing when cancelled', async () => {
    const { api } = await openSettings();

    await pressButton('Delete team');
    await pressButton('Cancel');

    expect(api.store.teams).toHaveLength(1);
  });
});

test('leaving passes the team to the longest-standing member', async () => {
  const { team, member, getPathname } = await openSettings();

  await pressButton('Leave team');
  await pressButton('Leave');

  expect(team.ownerId).toBe(member.id);
  expect(getPathname()).toBe('/team');
});
