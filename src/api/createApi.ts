import type { LocalDate } from '@rules/localDate';
import createClient from 'openapi-fetch';

import type { Network } from '@/services/services';

import { ApiError, hasErrorCode } from './ApiError';
import type { paths } from './schema.generated';
import { sendRequest } from './sendRequest';
import type {
  DailyRecord,
  Milestone,
  NewSession,
  NewTeam,
  PointsPage,
  Profile,
  ProfileUpdate,
  Progress,
  Session,
  SignInResult,
  Team,
  TeamPreview,
  TeamUpdate,
  TokenRequest,
} from './types';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** One method for each operation of server/openapi.json. Each rejects with an `ApiError`. */
export interface Api {
  requestCode(email: string): Promise<void>;
  createToken(request: TokenRequest): Promise<SignInResult>;
  deleteToken(): Promise<void>;

  getProfile(): Promise<Profile>;
  updateProfile(changes: ProfileUpdate): Promise<Profile>;
  deleteAccount(): Promise<void>;

  createSession(session: NewSession): Promise<Progress>;
  listSessions(range: DateRange): Promise<{ items: Session[] }>;
  listDailyRecords(range: DateRange): Promise<{ items: DailyRecord[] }>;
  getProgress(userId: string): Promise<Progress>;
  listPoints(userId: string, cursor?: string): Promise<PointsPage>;
  listMilestones(): Promise<{ items: Milestone[] }>;
  updateMilestone(milestoneId: string, changes: { posterShared: boolean }): Promise<Milestone>;

  createTeam(team: NewTeam): Promise<Team>;
  getTeam(teamId: string): Promise<Team>;
  updateTeam(teamId: string, changes: TeamUpdate): Promise<Team>;
  deleteTeam(teamId: string): Promise<void>;
  regenerateInviteCode(teamId: string): Promise<Team>;
  transferOwnership(teamId: string, userId: string): Promise<Team>;
  removeMember(teamId: string, userId: string): Promise<void>;
  previewInvite(inviteCode: string): Promise<TeamPreview>;
  acceptInvite(inviteCode: string): Promise<Team>;
}

interface Authorization {
  token: string;
  /** Called when the API refuses `token`, before the call rejects. */
  onUnauthorized: () => void;
}

type Call<Body> = Promise<{ data?: Body; response: Response }>;

function throwApiError(error: unknown): never {
  throw error instanceof ApiError ? error : new ApiError('unreachable', { cause: error });
}

/** `requiredField` tells the API's reply from the JSON of a proxy or a captive portal. */
async function readBody<Body>(requiredField: keyof Body, call: Call<Body>): Promise<Body> {
  const { data } = await call.catch(throwApiError);
  if (data?.[requiredField] === undefined) throw new ApiError('unreachable');
  return data;
}

async function readNoContent(call: Call<unknown>): Promise<void> {
  const { response } = await call.catch(throwApiError);
  if (response.status !== 204) throw new ApiError('unreachable');
}

/** Without `authorization`, only the sign-in calls succeed. */
export function createApi(network: Network, authorization?: Authorization): Api {
  const { DELETE, GET, PATCH, POST, PUT } = createClient<paths>({
    baseUrl: network.apiUrl,
    headers: authorization && { Authorization: `Bearer ${authorization.token}` },
    async fetch(request) {
      try {
        return await sendRequest(network, request);
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) authorization?.onUnauthorized();
        throw error;
      }
    },
  });

  return {
    requestCode: (email) => readNoContent(POST('/v1/auth/codes', { body: { email } })),
    createToken: (body) => readBody('token', POST('/v1/auth/tokens', { body })),
    deleteToken: () => readNoContent(DELETE('/v1/auth/tokens/current')),

    getProfile: () => readBody('displayName', GET('/v1/me')),
    updateProfile: (body) => readBody('displayName', PATCH('/v1/me', { body })),
    deleteAccount: () => readNoContent(DELETE('/v1/me')),

    createSession: (body) => readBody('sessionIds', POST('/v1/sessions', { body })),
    listSessions: (query) => readBody('items', GET('/v1/sessions', { params: { query } })),
    listDailyRecords: (query) => readBody('items', GET('/v1/daily-records', { params: { query } })),
    getProgress: (userId) =>
      readBody('sessionIds', GET('/v1/users/{userId}/progress', { params: { path: { userId } } })),
    listPoints: (userId, cursor) =>
      readBody(
        'items',
        GET('/v1/users/{userId}/points', { params: { path: { userId }, query: { cursor } } }),
      ),
    listMilestones: () => readBody('items', GET('/v1/milestones')),
    updateMilestone: (milestoneId, body) =>
      readBody(
        'posterShared',
        PATCH('/v1/milestones/{milestoneId}', { params: { path: { milestoneId } }, body }),
      ),

    createTeam: (body) => readBody('members', POST('/v1/teams', { body })),
    getTeam: (teamId) =>
      readBody('members', GET('/v1/teams/{teamId}', { params: { path: { teamId } } })),
    updateTeam: (teamId, body) =>
      readBody('members', PATCH('/v1/teams/{teamId}', { params: { path: { teamId } }, body })),
    deleteTeam: (teamId) =>
      readNoContent(DELETE('/v1/teams/{teamId}', { params: { path: { teamId } } })),
    regenerateInviteCode: (teamId) =>
      readBody('members', POST('/v1/teams/{teamId}/invite-code', { params: { path: { teamId } } })),
    transferOwnership: (teamId, userId) =>
      readBody(
        'members',
        PUT('/v1/teams/{teamId}/owner', { params: { path: { teamId } }, body: { userId } }),
      ),
    removeMember: (teamId, userId) =>
      readNoContent(
        DELETE('/v1/teams/{teamId}/members/{userId}', { params: { path: { teamId, userId } } }),
      ),
    previewInvite: (inviteCode) =>
      readBody('memberCount', POST('/v1/invites/preview', { body: { inviteCode } })),
    acceptInvite: (inviteCode) =>
      readBody('members', POST('/v1/invites/accept', { body: { inviteCode } })),
  };
}
