import { MAX_TEAM_MEMBERS } from '@rules/teams';

import type { FakeStore, FakeUser } from './fakeStore';
import {
  addMember,
  addTeam,
  generateInviteCode,
  getTeam,
  removeMember,
  setMinimum,
  type FakeTeam,
} from './fakeTeams';
import { FakeProblem, type Routes } from './routes';

function findMember(team: FakeTeam, userId: string): FakeUser {
  const membership = team.memberships.find(({ user }) => user.id === userId);
  if (!membership) throw new FakeProblem('notFound');
  return membership.user;
}

export function createTeamRoutes(store: FakeStore): Routes {
  function findVisibleTeam(caller: FakeUser, teamId: string): FakeTeam {
    const team = store.teams.find(({ id }) => id === teamId);
    if (!team || caller.teamId !== teamId) throw new FakeProblem('notFound');
    return team;
  }

  function findOwnedTeam(caller: FakeUser, teamId: string): FakeTeam {
    const team = findVisibleTeam(caller, teamId);
    if (team.ownerId !== caller.id) throw new FakeProblem('ownerRequired');
    return team;
  }

  function findJoinableTeam(caller: FakeUser, inviteCode: string): FakeTeam {
    if (caller.teamId !== null) throw new FakeProblem('alreadyInTeam');
    const team = store.teams.find((candidate) => candidate.inviteCode === inviteCode);
    if (!team) throw new FakeProblem('inviteCodeNotFound');
    if (team.memberships.length >= MAX_TEAM_MEMBERS) throw new FakeProblem('teamFull');
    return team;
  }

  return {
    createTeam({ user, body }) {
      if (user.teamId !== null) throw new FakeProblem('alreadyInTeam');
      return getTeam(store, addTeam(store, user, body), user);
    },
    getTeam: ({ user, params }) => getTeam(store, findVisibleTeam(user, params.teamId), user),
    updateTeam({ user, params, body }) {
      const team = findOwnedTeam(user, params.teamId);
      team.name = body.name ?? team.name;
      if (body.dailyMinMinutes !== undefined) setMinimum(store, team, body.dailyMinMinutes);
      return getTeam(store, team, user);
    },
    deleteTeam({ user, params }) {
      const team = findOwnedTeam(user, params.teamId);
      for (const membership of team.memberships) removeMember(store, team, membership.user);
    },
    regenerateInviteCode({ user, params }) {
      const team = findOwnedTeam(user, params.teamId);
      team.inviteCode = generateInviteCode(store);
      return getTeam(store, team, user);
    },
    transferOwnership({ user, params, body }) {
      const team = findOwnedTeam(user, params.teamId);
      team.ownerId = findMember(team, body.userId).id;
      return getTeam(store, team, user);
    },
    removeMember({ user, params: { teamId, userId } }) {
      const team = userId === user.id ? findVisibleTeam(user, teamId) : findOwnedTeam(user, teamId);
      removeMember(store, team, findMember(team, userId));
    },
    previewInvite({ user, body }) {
      const { name, memberships } = findJoinableTeam(user, body.inviteCode);
      return { name, memberCount: memberships.length };
    },
    acceptInvite({ user, body }) {
      const team = findJoinableTeam(user, body.inviteCode);
      addMember(store, team, user);
      return getTeam(store, team, user);
    },
  };
}
