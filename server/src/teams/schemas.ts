import { z } from 'zod';

import {
  codeSchema,
  createInputSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
  tierSchema,
} from '../http/fieldSchemas';
import type { Operations } from '../http/operation';
import { userSummaryShape } from '../progress/schemas';
import { parseTeamName } from '../rules/input';
import { dailyMinMinutesRange } from '../rules/minimum';

const teamMemberSchema = z
  .object({ ...userSummaryShape, isOwner: z.boolean(), joinedAt: dateTimeSchema })
  .meta({ id: 'TeamMember' });

const teamDaySchema = z
  .object({
    teamId: idSchema,
    localDate: localDateSchema,
    memberMinutes: z.int(),
    membersTrained: z.int(),
    membersGoalMet: z.int(),
  })
  .meta({ id: 'TeamDay' });

const teamSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    ownerId: idSchema,
    inviteCode: z.string(),
    dailyMinMinutes: z.int().describe('The configured minimum, which may only start tomorrow.'),
    todayMinMinutes: z.int().describe("The caller's minimum today."),
    localDate: localDateSchema.describe("Today in the caller's time zone."),
    memberCount: z.int(),
    tier: tierSchema,
    goalRate: z.number().describe('The unrounded share of goal days, from 0 to 1.'),
    createdAt: dateTimeSchema,
    members: z.array(teamMemberSchema).describe('Longest-standing first.'),
    trend: z.array(teamDaySchema).describe('The seven days that end at localDate, oldest first.'),
  })
  .meta({ id: 'Team' });

export const newTeamSchema = z
  .object({
    name: createInputSchema(parseTeamName).describe('2 to 30 code points, once trimmed.'),
    dailyMinMinutes: z.int().min(dailyMinMinutesRange.min).max(dailyMinMinutesRange.max),
  })
  .meta({ id: 'NewTeam' });

export const inviteSchema = z.object({ inviteCode: codeSchema }).meta({ id: 'Invite' });

const teamPreviewSchema = z
  .object({ name: z.string(), memberCount: z.int() })
  .meta({ id: 'TeamPreview' });

const teamParamsSchema = z.object({ teamId: idSchema });

export type Team = z.infer<typeof teamSchema>;
export type TeamMember = z.infer<typeof teamMemberSchema>;
export type TeamDay = z.infer<typeof teamDaySchema>;
export type NewTeam = z.infer<typeof newTeamSchema>;
export type TeamPreview = z.infer<typeof teamPreviewSchema>;

const ownerProblemCodes = ['ownerRequired', 'notFound'] as const;
const inviteProblemCodes = [
  'inviteCodeNotFound',
  'teamFull',
  'alreadyInTeam',
  'rateLimited',
] as const;

export const teamOperations = {
  createTeam: {
    method: 'post',
    path: '/v1/teams',
    summary: 'Create a team that the caller owns',
    body: newTeamSchema,
    statuses: [201],
    response: teamSchema,
    problemCodes: ['alreadyInTeam'],
  },
  getTeam: {
    method: 'get',
    path: '/v1/teams/{teamId}',
    summary: "Read the caller's team",
    params: teamParamsSchema,
    statuses: [200],
    response: teamSchema,
    problemCodes: ['notFound'],
  },
  updateTeam: {
    method: 'patch',
    path: '/v1/teams/{teamId}',
    summary: "Rename the team, or change its minimum from each member's next day",
    params: teamParamsSchema,
    body: newTeamSchema.partial().meta({ id: 'TeamUpdate' }),
    statuses: [200],
    response: teamSchema,
    problemCodes: ownerProblemCodes,
  },
  deleteTeam: {
    method: 'delete',
    path: '/v1/teams/{teamId}',
    summary: "Delete the team, keeping each member's own history",
    params: teamParamsSchema,
    statuses: [204],
    problemCodes: ownerProblemCodes,
  },
  regenerateInviteCode: {
    method: 'post',
    path: '/v1/teams/{teamId}/invite-code',
    summary: 'Replace the invite code',
    params: teamParamsSchema,
    statuses: [200],
    response: teamSchema,
    problemCodes: ownerProblemCodes,
  },
  transferOwnership: {
    method: 'put',
    path: '/v1/teams/{teamId}/owner',
    summary: 'Make another member the owner',
    params: teamParamsSchema,
    body: z.object({ userId: idSchema }).meta({ id: 'OwnerUpdate' }),
    statuses: [200],
    response: teamSchema,
    problemCodes: ownerProblemCodes,
  },
  removeMember: {
    method: 'delete',
    path: '/v1/teams/{teamId}/members/{userId}',
    summary: 'Leave the team, or as its owner remove a member',
    params: teamParamsSchema.extend({ userId: idSchema }),
    statuses: [204],
    problemCodes: ownerProblemCodes,
  },
  previewInvite: {
    method: 'post',
    path: '/v1/invites/preview',
    summary: 'Read the name and size of the team that the caller could join with a code',
    body: inviteSchema,
    statuses: [200],
    response: teamPreviewSchema,
    problemCodes: inviteProblemCodes,
  },
  acceptInvite: {
    method: 'post',
    path: '/v1/invites/accept',
    summary: 'Join a team',
    body: inviteSchema,
    statuses: [200],
    response: teamSchema,
    problemCodes: inviteProblemCodes,
  },
} as const satisfies Operations;
