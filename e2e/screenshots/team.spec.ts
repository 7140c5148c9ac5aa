import { getLocalDate } from '@rules/localDate';

import { failRequests } from '../support/apiFaults';
import { callApi } from '../support/devApi';
import { captureLoadingStates } from '../support/loadingStates';
import { createSampleTeam } from '../support/sampleTeam';
import { expect, test } from '../support/screenshotFixtures';
import { createTeamMembers } from '../support/teams';
import { saveWorkout } from '../support/workout';

const TEAM_URL_PATTERN = '**/v1/teams/*';

test('full team as its owner: current, leaving and cached', async ({
  phone,
  createUser,
  captureState,
  isSmall,
}) => {
  const [owner] = await createSampleTeam(createUser, { isSmall });
  await phone.launch(owner, '/team');
  await expect(phone.getText('3 of 5 trained')).toBeVisible();
  await captureState('team-owner');

  await phone.scrollToCenter(phone.getButton('Leave team'));
  await captureState('team-owner-scrolled');

  await phone.pressButton('Leave team');
  await expect(phone.sheet).toContainText('The team passes to');
  await captureState('team-leaving-owner');
  await phone.pressSheetButton('Cancel');

  await phone.setControl('Offline', true);
  await phone.scrollToCenter(phone.getText(/^Offline/));
  await captureState('team-cached');

  await failRequests(phone, TEAM_URL_PATTERN);
  await phone.setControl('Offline', false);
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureState('team-refresh-failed');

  await phone.openTab('Home');
  await phone.scrollToCenter(phone.getButton(/3 of 5 trained$/));
  await captureState('team-home-card');

  await phone.setControl('Offline', true);
  await saveWorkout(phone, 1);
  await phone.openTab('Team');
  await phone.scrollToCenter(phone.getText('Waiting to send'));
  await captureState('team-pending-session');
});

test('team across time zones as a member: leaving and removed', async ({
  phone,
  createUser,
  captureState,
  isSmall,
  timezoneId,
}) => {
  const [owner, , member] = await createSampleTeam(createUser, { isSmall, memberCount: 3 });
  // These two zones are 25 hours apart, so one of them always has another date than the viewer.
  const timezone = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].find(
    (zone) => getLocalDate(Date.now(), zone) !== getLocalDate(Date.now(), timezoneId!),
  );
  await createUser({
    displayName: 'Tama',
    timezone,
    dailyMinutes: [18, 15, 20, 17],
    team: { inviteCode: owner.inviteCode! },
  });
  await phone.launch(member, '/team');
  await expect(phone.getText(/^(Still|Already) \w+day there$/)).toBeVisible();
  await captureState('team-member');

  await phone.pressButton('Leave team');
  await expect(phone.sheet).toContainText('to come back');
  await captureState('team-leaving-member');
  await phone.pressSheetButton('Cancel');

  await phone.setControl('Offline', true);
  await phone.pressButton('Leave team');
  await phone.pressSheetButton('Leave');
  await expect(phone.sheet).toContainText("Can't reach");
  await captureState('team-leaving-failed');
  await phone.pressSheetButton('Cancel');

  await callApi(
    'DELETE',
    `/v1/teams/${owner.teamId}/members/${member.userId}`,
    undefined,
    owner.token,
  );
  await phone.setControl('Offline', false);
  await expect(phone.getText(/^You're no longer in/)).toBeVisible();
  await captureState('team-removed');
});

test('team before its first load', async ({ phone, createUser, captureState, isSmall }) => {
  const [owner] = await createSampleTeam(createUser, { isSmall, memberCount: 1 });
  await captureLoadingStates(phone, captureState, {
    name: 'team',
    path: '/team',
    user: owner,
    urlPattern: TEAM_URL_PATTERN,
  });
});

test('team with names in other scripts', async ({ phone, createUser, captureState }) => {
  const memberOptions = ['Alex', 'ليلى حسن', '王小明', '🏃‍♀️ Zoë', '<b>"Bo"</b>'].map(
    (displayName, index) => ({
      displayName,
      dailyMinutes: [20, 6 * index],
    }),
  );
  const [owner] = await createTeamMembers(createUser, memberOptions, { name: 'فريق الصباح 💪' });
  await phone.launch(owner, '/team');
  await expect(phone.getText('<b>"Bo"</b>')).toBeVisible();
  await captureState('team-other-scripts');
});
