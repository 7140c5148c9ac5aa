import { failRequests } from '../support/apiFaults';
import { callApi } from '../support/devApi';
import { createSampleTeam } from '../support/sampleTeam';
import { expect, LONGEST_TEAM_NAME, test } from '../support/screenshotFixtures';

test('creating a team', async ({ phone, createUser, captureState, isSmall }) => {
  await phone.launch(await createUser());
  await phone.scrollToCenter(phone.getButton('Join with code'));
  await captureState('team-home-card-no-team');

  await phone.openTab('Team');
  await expect(phone.getText(/up to four friends/)).toBeVisible();
  await captureState('team-none');

  await phone.pressButton('Create team');
  await expect(phone.getButton('Create')).toBeVisible();
  await captureState('create-team');

  const nameInput = phone.getField('Team name');
  const minimumInput = phone.getField('Daily minimum in minutes');
  await nameInput.fill('M');
  await minimumInput.fill('180');
  await phone.pressButton('Create');
  await expect(phone.getText('Use at least 2 characters')).toBeVisible();
  await captureState('create-team-invalid');

  await nameInput.fill(isSmall ? LONGEST_TEAM_NAME : 'Morning Crew');
  await minimumInput.fill(isSmall ? '120' : '15');
  await phone.pressButton('Back');
  await expect(phone.sheet).toBeVisible();
  await captureState('create-team-discarding');
  await phone.pressSheetButton('Keep editing');

  await phone.setControl('Offline', true);
  await phone.pressButton('Create');
  await expect(phone.getText(/^Can't reach/)).toBeVisible();
  await captureState('create-team-offline');

  await phone.setControl('Offline', false);
  await phone.pressButton('Create');
  await expect(phone.getText('Your team is ready')).toBeVisible();
  await captureState('create-team-code');

  await phone.pressButton('Done');
  await expect(phone.getButton('Team settings')).toBeVisible();
  await captureState('team-alone');

  await phone.pressButton('Leave team');
  await expect(phone.sheet).toContainText('will be deleted');
  await captureState('team-leaving-last-member');
});

test('joining a team', async ({ phone, createUser, captureState, isSmall }) => {
  const [owner] = await createSampleTeam(createUser, { isSmall, memberCount: 3 });
  const inviteCode = owner.inviteCode!;
  const user = await createUser();
  await phone.launch(user, '/join-team');
  await expect(phone.getButton('Find team')).toBeVisible();
  await captureState('join-team');

  await phone.getField('Invite code').fill(inviteCode);
  await expect(phone.getText('3/5 members')).toBeVisible();
  await captureState('join-team-preview');

  await createUser({ team: { inviteCode } });
  await createUser({ team: { inviteCode } });
  await phone.pressButton('Join');
  await expect(phone.getText('Team is full (5/5)')).toBeVisible();
  await captureState('join-team-full');

  await callApi('POST', `/v1/teams/${owner.teamId}/invite-code`, undefined, owner.token);
  await phone.pressButton('Try again');
  await expect(phone.getText('Code not found')).toBeVisible();
  await captureState('join-team-not-found');

  // Real guesses would also use up the limit of the IP address that all tests share.
  const problem = { status: 429, code: 'rateLimited', retryAfterSeconds: 80_000 };
  await failRequests(phone, '**/v1/invites/preview', problem);
  await phone.pressButton('Enter another code');
  await expect(phone.getField('Invite code')).toBeFocused();
  await phone.getField('Invite code').fill(inviteCode);
  await expect(phone.getText(/^Too many tries/)).toBeVisible();
  await captureState('join-team-too-many-tries');

  await phone.page.unroute('**/v1/invites/preview');
  await callApi('POST', '/v1/teams', { name: 'Lunch Club', dailyMinMinutes: 15 }, user.token);
  await phone.pressButton('Try again');
  await expect(phone.getText("You're already in a team")).toBeVisible();
  await captureState('join-team-already-in-team');
});
