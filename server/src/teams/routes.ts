import type { AppContext } from '../context';
import { getClientAddress } from '../http/clientAddress';
import { defineRoute } from '../http/route';
import type { User } from '../profiles/users';
import {
  createTeam,
  deleteTeam,
  regenerateInviteCode,
  removeMember,
  transferOwnership,
  updateTeam,
  type TeamCommand,
} from './commands';
import { getTeam } from './getTeam';
import { acceptInvite, limitInviteGuesses, previewInvite } from './invites';
import { teamOperations } from './schemas';

interface TeamInput {
  context: AppContext;
  caller: User;
  params: { teamId: string };
  now: Date;
}

function createTeamCommand({ context, caller, params, now }: TeamInput): TeamCommand {
  return { database: context.database, callerId: caller.id, teamId: params.teamId, now };
}

export const teamRoutes = [
  defineRoute(teamOperations.getTeam, ({ context, caller, params, now }) =>
    getTeam(context.database, caller.id, params.teamId, now),
  ),

  defineRoute(teamOperations.createTeam, ({ context, caller, body, now }) =>
    createTeam(context.database, caller, body, now),
  ),

  defineRoute(teamOperations.updateTeam, (input) =>
    updateTeam(createTeamCommand(input), input.body),
  ),

  defineRoute(teamOperations.deleteTeam, (input) => deleteTeam(createTeamCommand(input))),

  defineRoute(teamOperations.regenerateInviteCode, (input) =>
    regenerateInviteCode(createTeamCommand(input)),
  ),

  defineRoute(teamOperations.transferOwnership, (input) =>
    transferOwnership(createTeamCommand(input), input.body.userId),
  ),

  defineRoute(teamOperations.removeMember, (input) =>
    removeMember(createTeamCommand(input), input.params.userId),
  ),

  defineRoute(teamOperations.previewInvite, ({ context, request, caller, body }) =>
    limitInviteGuesses(context.rateLimiter, caller.id, getClientAddress(request.ip), () =>
      previewInvite(context.database, caller.id, body.inviteCode),
    ),
  ),

  defineRoute(teamOperations.acceptInvite, ({ context, request, caller, body, now }) =>
    limitInviteGuesses(context.rateLimiter, caller.id, getClientAddress(request.ip), () =>
      acceptInvite(context.database, caller, body.inviteCode, now),
    ),
  ),
];
