import { screen } from '@testing-library/react-native';

import { addMember } from '@test/api/fakeTeams';
import { flushUpdates, pressButton, renderApp, typeText } from '@test/renderApp';
import { addPendingSession, createTeamFixture, listRequestBodies } from '@test/team/teamFixture';

const INVITE_CODE = '048213';
const FOUR_NAMES = ['Alex', 'Maya', 'Jonas', 'Priya'];

async function enterCode(text: string, fixture = createTeamFixture()) {
  const app = await renderApp(fixture.device, { user: fixture.soloUser, path: '/team' });
  await pressButton('Join with code');
  await typeText('Invite code', text);
  return { ...fixture, ...app };
}

describe('the preview', () => {
  test.each([
    INVITE_CODE,
    '048 213',
    '048-213',
    '٠٤٨٢١٣',
    'Join 5am Club on Tallyfive with the code 048213',
  ])('shows the name and the member count for "%s"', async (text) => {
    await enterCode(text);

    expect(screen.getByText('Morning Crew')).toBeVisible();
    expect(screen.getByText('3/5 members')).toBeVisible();
  });

  test('uses a code that is pasted after a refused one', async () => {
    await enterCode('999999');

    await typeText('Invite code', '999999048 213');

    expect(screen.getByText('Morning Crew')).toBeVisible();
  });

  test('does not join', async () => {
    const { soloUser } = await enterCode(INVITE_CODE);

    expect(soloUser.teamId).toBeNull();
  });

  test('is not requested for an incomplete code', async () => {
    const { device } = await enterCode('04821');

    await pressButton('Find team');

    expect(screen.getByText('The code has 6 digits')).toBeVisible();
    expect(listRequestBodies(device, 'previewInvite')).toEqual([]);
  });

  test('ignores a reply that arrives after the code was edited', async () => {
    const fixture = createTeamFixture();
    const releaseReplies = fixture.api.holdReplies('previewInvite');
    await enterCode(INVITE_CODE, fixture);
    await typeText('Invite code', '04821');

    releaseReplies();
    await flushUpdates();

    expect(screen.queryByText('Morning Crew')).toBeNull();
  });

  test('can be requested again after a connection failure', async () => {
    const fixture = createTeamFixture();
    fixture.api.setFault('previewInvite', 'unreachable');
    await enterCode(INVITE_CODE, fixture);
    await screen.findByText(/^Can't reach Tallyfive/);
    fixture.api.setFault('previewInvite', null);

    await pressButton('Find team');

    expect(screen.getByText('Morning Crew')).toBeVisible();
  });
});

describe('joining', () => {
  test('opens the team without a question about the typed code', async () => {
    const { getPathname } = await enterCode(INVITE_CODE);

    await pressButton('Join');

    expect(getPathname()).toBe('/team');
    expect(screen.getByText('4/5 members · 15 min a day')).toBeVisible();
  });

  test('sends one request for a double tap', async () => {
    const { device, api } = await enterCode(INVITE_CODE);
    api.holdReplies('acceptInvite');

    await pressButton('Join');
    await pressButton('Join');

    expect(listRequestBodies(device, 'acceptInvite')).toEqual([{ inviteCode: INVITE_CODE }]);
  });

  test('waits until a pending session is sent', async () => {
    const fixture = createTeamFixture();
    await addPendingSession(fixture.device, fixture.soloUser);
    const { api, team, soloUser } = await enterCode(INVITE_CODE, fixture);
    api.setFault('createSession', null);
    const releaseReplies = api.holdReplies('createSession');

    await pressButton('Join');
    expect(soloUser.teamId).toBeNull();

    releaseReplies();
    await flushUpdates();
    expect(soloUser.teamId).toBe(team.id);
  });
});

describe('refusals', () => {
  test('an unknown code', async () => {
    await enterCode('999999');

    expect(screen.getByText('Code not found')).toBeVisible();
  });

  test('a full team', async () => {
    await enterCode(INVITE_CODE, createTeamFixture([...FOUR_NAMES, 'Theo']));

    expect(screen.getByText('Team is full (5/5)')).toBeVisible();
  });

  test('a team that filled up after the preview', async () => {
    const { api, team } = await enterCode(INVITE_CODE, createTeamFixture(FOUR_NAMES));
    addMember(api.store, team, api.addUser());

    await pressButton('Join');

    expect(screen.getByText('Team is full (5/5)')).toBeVisible();
    expect(screen.queryByText('4/5 members')).toBeNull();
  });

  test('a user who is already in a team', async () => {
    const { device, member } = createTeamFixture();
    await renderApp(device, { user: member, path: '/join-team' });

    await typeText('Invite code', INVITE_CODE);

    expect(screen.getByText("You're already in a team")).toBeVisible();
  });

  test('too many tries', async () => {
    const fixture = createTeamFixture();
    fixture.api.setFault('previewInvite', 'rateLimited');

    await enterCode(INVITE_CODE, fixture);

    expect(screen.getByText('Too many tries. Try again in 10 minutes.')).toBeVisible();
  });
});

test('after an unknown code, the button clears the field and sends no second guess', async () => {
  const { device } = await enterCode('999999');

  await pressButton('Enter another code');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('');
  expect(listRequestBodies(device, 'previewInvite')).toHaveLength(1);
});

describe('going back', () => {
  test('asks before discarding a typed code', async () => {
    await enterCode('0482');

    await pressButton('Back');

    expect(screen.getByText('Discard this code?')).toBeVisible();
  });

  test('does not ask about a code that was refused', async () => {
    const { getPathname } = await enterCode('999999');

    await pressButton('Back');

    expect(getPathname()).toBe('/team');
  });
});
