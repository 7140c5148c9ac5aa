import { describe, expect, test, vi } from 'vitest';

import { generateCode } from '../src/crypto';
import { avatarColors } from '../src/profiles/users';
import { advanceTime, setUpTestServer } from './support/testServer';

vi.mock('../src/crypto', { spy: true });

const server = await setUpTestServer();

function queueCodes(...codes: string[]) {
  for (const code of codes) vi.mocked(generateCode).mockReturnValueOnce(code);
}

function setAvatarColor(userId: string, color: string) {
  return server.queryRows(`update users set avatar_color = '${color}' where id = '${userId}'`);
}

describe('creating a team', () => {
  const newTeam = { name: 'Morning Crew', dailyMinMinutes: 15 };

  test('makes the caller its owner and only member, with a six-digit code', async () => {
    const user = await server.createUser();

    const { body } = await user.api.post('/v1/teams').send(newTeam).expect(201);

    expect(body).toMatchObject({
      ...newTeam,
      ownerId: user.id,
      memberCount: 1,
      inviteCode: expect.stringMatching(/^\d{6}$/),
    });
  });

  test.each(['🔥💪', 'فريق الصباح', '晨练队', `"Rock" 'n' roll`, '<b>Crew</b> & co'])(
    'stores the name %s as typed',
    async (name) => {
      const user = await server.createUser();

      await user.api.post('/v1/teams').send({ ...newTeam, name });

      expect((await user.getTeam()).name).toBe(name);
    },
  );

  test.each([
    ['name', 'M'],
    ['name', 'M'.repeat(31)],
    ['dailyMinMinutes', 4],
    ['dailyMinMinutes', 121],
  ])('refuses %s=%s', async (field, value) => {
    const user = await server.createUser();

    const { body } = await user.api.post('/v1/teams').send({ ...newTeam, [field]: value });

    expect(body).toMatchObject({ code: 'validationFailed', errors: [{ field }] });
  });

  test('draws again when the code is taken', async () => {
    queueCodes('111111', '111111', '222222');
    await server.createTeam();

    expect((await server.createTeam()).inviteCode).toBe('222222');
  });
});

describe.each(['/v1/invites/preview', '/v1/invites/accept'])('%s', (path) => {
  test.each(['048213', '048 213', '048-213'])(
    'finds the code typed as "%s"',
    async (inviteCode) => {
      queueCodes('048213');
      await server.createTeam();
      const user = await server.createUser();

      const { body } = await user.api.post(path).send({ inviteCode });

      expect(body.name).toBe('Morning Crew');
    },
  );

  test('refuses an unknown code', async () => {
    const user = await server.createUser();

    const { body } = await user.api.post(path).send({ inviteCode: '123456' });

    expect(body).toEqual({ status: 404, code: 'inviteCodeNotFound', title: 'Code not found' });
  });

  test('refuses a sixth member', async () => {
    const { inviteCode } = await server.createTeam(5);
    const user = await server.createUser();

    const { body } = await user.api.post(path).send({ inviteCode });

    expect(body).toEqual({ status: 409, code: 'teamFull', title: 'Team is full (5/5)' });
  });

  test('refuses a member of another team', async () => {
    const { inviteCode } = await server.createTeam();
    const { owner } = await server.createTeam();

    const { body } = await owner.api.post(path).send({ inviteCode });

    expect(body).toEqual({ status: 409, code: 'alreadyInTeam', title: "You're already in a team" });
  });
});

test.each([
  ["changes if it is a teammate's", avatarColors[0], avatarColors[1]],
  ['stays if no teammate has it', avatarColors[5], avatarColors[5]],
])('on joining, the avatar colour %s', async (_, color, expectedColor) => {
  const { owner, inviteCode } = await server.createTeam();
  const user = await server.createUser();
  await setAvatarColor(owner.id, avatarColors[0]);
  await setAvatarColor(user.id, color);

  const { body } = await user.joinTeam(inviteCode);

  expect(body.members).toMatchObject([
    { avatarColor: avatarColors[0] },
    { avatarColor: expectedColor },
  ]);
});

describe('visibility', () => {
  test('a preview shows only the name and the member count', async () => {
    const { inviteCode } = await server.createTeam(3);
    const user = await server.createUser();

    const { body } = await user.api.post('/v1/invites/preview').send({ inviteCode });

    expect(body).toEqual({ name: 'Morning Crew', memberCount: 3 });
  });

  test('every member sees the invite code', async () => {
    const { inviteCode, others } = await server.createTeam(2);

    expect((await others[0].getTeam()).inviteCode).toBe(inviteCode);
  });

  test('a team holds no e-mail address', async () => {
    const { owner } = await server.createTeam(2);

    expect(JSON.stringify(await owner.getTeam())).not.toContain('@');
  });
});

describe("the owner's settings", () => {
  test('renaming shows to the other members', async () => {
    const { owner, others, path } = await server.createTeam(2);

    await owner.api.patch(path).send({ name: ' Night Owls ' });

    expect((await others[0].getTeam()).name).toBe('Night Owls');
  });

  test('regenerating the code replaces the old one', async () => {
    const { owner, path, inviteCode } = await server.createTeam();
    const user = await server.createUser();

    const { body } = await owner.api.post(`${path}/invite-code`);

    await user.joinTeam(inviteCode).expect(404);
    await user.joinTeam(body.inviteCode).expect(200);
  });

  test("regenerating skips the current code and other teams' codes", async () => {
    queueCodes('111111', '222222', '222222', '111111', '333333');
    await server.createTeam();
    const { owner, path } = await server.createTeam();

    expect((await owner.api.post(`${path}/invite-code`)).body.inviteCode).toBe('333333');
  });

  test('transferring ownership leaves one owner', async () => {
    const { owner, others, path } = await server.createTeam(3);

    const { body } = await owner.api.put(`${path}/owner`).send({ userId: others[1].id });

    expect(body.members.map(({ isOwner }) => isOwner)).toEqual([false, false, true]);
  });

  test("ownership cannot go to another team's member", async () => {
    const { owner, path } = await server.createTeam();
    const { others } = await server.createTeam(2);

    await owner.api.put(`${path}/owner`).send({ userId: others[0].id }).expect(404);
  });

  test("another team's member cannot be removed", async () => {
    const { owner, path } = await server.createTeam();
    const { others } = await server.createTeam(2);

    await owner.api.delete(`${path}/members/${others[0].id}`).expect(404);
  });

  test("deleting the team keeps each member's own history", async () => {
    const { owner, others, path } = await server.createTeam(2);
    await others[0].saveSession(20);

    await owner.api.delete(path).expect(204);

    expect(await others[0].getProfile()).toMatchObject({
      teamId: null,
      totalPoints: 30,
      currentStreak: 1,
    });
  });
});

describe.each([
  ['leaves', (team) => team.owner.leaveTeam(team.id)],
  ['deletes the account', (team) => team.owner.api.delete('/v1/me')],
])('when the owner %s', (_, removeOwner) => {
  test('the longest-standing member by latest join becomes the owner', async () => {
    const team = await server.createTeam(3);
    const [rejoiningMember, expectedOwner] = team.others;
    await rejoiningMember.leaveTeam(team.id);
    advanceTime(1000);
    await rejoiningMember.joinTeam(team.inviteCode);

    await removeOwner(team).expect(204);

    expect((await rejoiningMember.getTeam()).ownerId).toBe(expectedOwner.id);
  });

  test('a team with no other member is deleted', async () => {
    await removeOwner(await server.createTeam()).expect(204);

    expect(await server.queryRows('table teams')).toEqual([]);
  });
});
