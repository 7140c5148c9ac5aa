import { callApi } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createTeamMembers } from '../support/teams';
import { saveWorkout } from '../support/workout';

const DISPLAYED_CODE_PATTERN = /^\d{3} \d{3}$/;

async function enterInviteCode(phone: Phone, inviteCode: string) {
  await phone.pressButton('Join with code');
  await phone.getField('Invite code').fill(inviteCode);
}

function getGoalRing(phone: Phone, name: string) {
  return phone.screen.getByRole('img', { name });
}

test('check 1: a new team shows 1/5 members and a 6-digit code', async ({ phone, createUser }) => {
  await phone.launch(await createUser());

  await phone.pressButton('Create team');
  await phone.getField('Team name').fill('Morning Crew');
  await phone.getField('Daily minimum in minutes').fill('15');
  await phone.pressButton('Create');
  await phone.pressButton('Done');

  await expect(phone.getText('1/5 members · 15 min a day')).toBeVisible();
  await expect(phone.getText('Morning Crew')).toBeVisible();
  await expect(phone.getText(DISPLAYED_CODE_PATTERN)).toBeVisible();
});

test('check 2: a full team refuses a sixth user', async ({ phone, createUser }) => {
  const members = await createTeamMembers(createUser, [{}, {}, {}, {}, {}]);
  const [owner] = members;
  await phone.launch(await createUser());

  await enterInviteCode(phone, owner.inviteCode!);

  await expect(phone.getText('Team is full (5/5)')).toBeVisible();
  const team = await callApi('GET', `/v1/teams/${owner.teamId}`, undefined, owner.token);
  expect(team.members).toMatchObject(members.map(({ userId }) => ({ userId })));
});

test('check 6: sessions of 6 and 5 minutes meet a minimum of 10', async ({ phone, createUser }) => {
  await phone.launch(await createUser({ team: { name: 'Morning Crew', dailyMinMinutes: 10 } }));

  await saveWorkout(phone, 6);
  await saveWorkout(phone, 5);

  await phone.openTab('Calendar');
  await expect(phone.getButton(/^Today, .*goal met/)).toBeVisible();
  await phone.openTab('Team');
  await phone.pressButton(/^You, Owner, Goal met, 11 minutes/);
  await phone.pressButton('See all points');
  await expect(phone.screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(
    phone.screen.getByRole('group', { name: 'Check-in, +10 points, Total 10' }),
  ).toBeVisible();
  await expect(
    phone.screen.getByRole('group', { name: 'Goal day, +20 points, Total 30' }),
  ).toBeVisible();
});

test('check 9: a session saved offline reaches a teammate after reconnecting', async ({
  phone,
  otherPhone,
  createUser,
}) => {
  const [maya, alex] = await createTeamMembers(createUser, [
    { displayName: 'Maya' },
    { displayName: 'Alex' },
  ]);
  await phone.launch(alex);
  await expect(getGoalRing(phone, '0 of 15 minutes today')).toBeVisible();
  await phone.setControl('Offline', true);

  await saveWorkout(phone, 2);
  await phone.openTab('Calendar');
  await expect(phone.getButton(/^Today, .*checked in/)).toBeVisible();
  await otherPhone.launch(maya, '/team');
  await expect(otherPhone.getButton(/^Alex, Not yet, 0 minutes/)).toBeVisible();

  await phone.setControl('Offline', false);

  // The teammate does nothing, so the minutes arrive with the Team tab's 30-second poll.
  await expect(otherPhone.getButton(/^Alex, Trained, 2 minutes/)).toBeVisible({ timeout: 75_000 });
});

test.describe('with the clock moved', () => {
  test.afterEach(() => callApi('PUT', '/dev/clock', { offsetMs: 0 }));

  test('check 10: a minimum changed after checking in starts tomorrow', async ({
    phone,
    createUser,
  }) => {
    const team = { name: 'Morning Crew', dailyMinMinutes: 15 };
    await phone.launch(await createUser({ team, dailyMinutes: [6] }), '/team');

    await phone.pressButton('Team settings');
    await phone.getField('Daily minimum in minutes').fill('30');
    await phone.pressButton('Save');

    await expect(
      phone.getText("30 min a day starts tomorrow. Today's goal is still 15 min."),
    ).toBeVisible();
    await phone.pressButton('Back');
    await phone.openTab('Home');
    await expect(getGoalRing(phone, '6 of 15 minutes today')).toBeVisible();
    await phone.controls.getByRole('button', { name: '+1 day' }).click();
    await expect(getGoalRing(phone, '0 of 30 minutes today')).toBeVisible();
  });
});

test('check 11: the old code is not found after the owner replaces it', async ({
  phone,
  otherPhone,
  createUser,
}) => {
  const owner = await createUser({ team: { name: 'Morning Crew', dailyMinMinutes: 15 } });
  await phone.launch(owner, '/team');
  await phone.pressButton('Team settings');
  await phone.pressButton('New code');
  await phone.pressSheetButton('Get a new code');
  await expect(phone.sheet).toBeHidden();

  await otherPhone.launch(await createUser());
  await enterInviteCode(otherPhone, owner.inviteCode!);

  await expect(otherPhone.getText('Code not found')).toBeVisible();
});

test('a friend joins with the code as the Team tab shows it', async ({
  phone,
  otherPhone,
  createUser,
}) => {
  const team = { name: '<Crew> "早安" فريق 💪', dailyMinMinutes: 20 };
  await phone.launch(await createUser({ team }), '/team');
  await otherPhone.launch(await createUser({ displayName: 'Maya' }));

  await enterInviteCode(otherPhone, await phone.getText(DISPLAYED_CODE_PATTERN).innerText());
  await otherPhone.pressButton('Join');

  await expect(otherPhone.getText('2/5 members · 20 min a day')).toBeVisible();
  await expect(otherPhone.getText(team.name)).toBeVisible();
});
