import type { TestUser, UserOptions } from './devApi';

export type CreateUser = (options?: UserOptions) => Promise<TestUser>;

/** Creates a team with one user for each of `memberOptions`, and returns them. The first owns it. */
export async function createTeamMembers(
  createUser: CreateUser,
  memberOptions: UserOptions[],
  { name = 'Morning Crew', dailyMinMinutes = 15 } = {},
) {
  const [ownerOptions, ...otherOptions] = memberOptions;
  const owner = await createUser({ ...ownerOptions, team: { name, dailyMinMinutes } });
  const members = [owner];
  for (const options of otherOptions) {
    members.push(await createUser({ ...options, team: { inviteCode: owner.inviteCode! } }));
  }
  return members;
}
