import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { ApiError, hasErrorCode } from '@/api/ApiError';
import type { Api } from '@/api/createApi';
import type { NewTeam, Team, TeamPreview } from '@/api/types';
import { useServices } from '@/services/ServicesContext';
import type { Sync } from '@/sync/loadSync';
import { useSync } from '@/sync/SyncContext';

const MEMBERSHIP_QUERY_KEY = ['team'];
const POLL_INTERVAL_MS = 30_000;

interface Membership {
  team: Team | null;
  /** The team that the user lost through no command from this device, until acknowledged. */
  formerTeamName: string | null;
  updatedAtMs: number;
}

export type TeamCommand =
  | { type: 'create'; values: NewTeam }
  | { type: 'join'; inviteCode: string }
  | { type: 'update'; teamId: string; values: NewTeam }
  | { type: 'leave' | 'delete' | 'regenerateCode'; teamId: string }
  | { type: 'removeMember' | 'transferOwnership'; teamId: string; memberId: string };

interface TeamRequest<Input, Output> {
  /** Resolves with whether the request succeeded, and never rejects. */
  send: (input: Input) => Promise<boolean>;
  data: Output | undefined;
  error: Error | null;
  isPending: boolean;
  reset: () => void;
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'notFound')) return null;
  throw error;
}

/** Reads the profile only if `cachedTeamId` is missing or no longer the user's team. */
async function fetchOwnTeam(api: Api, cachedTeamId: string | undefined): Promise<Team | null> {
  if (cachedTeamId !== undefined) {
    const team = await api.getTeam(cachedTeamId).catch(ignoreNotFound);
    if (team) return team;
  }
  const { teamId } = await api.getProfile();
  return teamId === null ? null : api.getTeam(teamId).catch(ignoreNotFound);
}

/** Reads the user's team each time the screen gains focus, and polls it while the screen has it. */
export function useMembershipQuery(): UseQueryResult<Membership> {
  const { api, queryClient, setTeamId } = useSync();
  const { clock } = useServices();
  const isFocused = useIsFocused();

  async function fetchMembership(): Promise<Membership> {
    const cached = queryClient.getQueryData<Membership>(MEMBERSHIP_QUERY_KEY);
    const team = await fetchOwnTeam(api, cached?.team?.id);
    if (cached && cached.team?.id !== team?.id) void setTeamId(team?.id ?? null);
    const formerTeamName = team ? null : (cached?.team?.name ?? cached?.formerTeamName ?? null);
    return { team, formerTeamName, updatedAtMs: clock.getTimeMs() };
  }

  return useQuery({
    queryKey: MEMBERSHIP_QUERY_KEY,
    queryFn: fetchMembership,
    subscribed: isFocused,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => (state.data?.team === null ? false : POLL_INTERVAL_MS),
  });
}

/** Returns a function that replaces the cached team and clears `formerTeamName`. */
export function useSetCachedTeam(): (team: Team | null) => Promise<void> {
  const { queryClient } = useSync();
  const { clock } = useServices();
  return async (team) => {
    // A read in flight would overwrite `team` with an older state.
    await queryClient.cancelQueries({ queryKey: MEMBERSHIP_QUERY_KEY });
    const membership: Membership = { team, formerTeamName: null, updatedAtMs: clock.getTimeMs() };
    queryClient.setQueryData(MEMBERSHIP_QUERY_KEY, membership);
  };
}

/** The server credits a session to the team at its arrival, so a pending one must go first. */
async function flushQueue(sync: Sync): Promise<void> {
  if (!(await sync.sendQueue())) throw new ApiError('unreachable');
}

/** Resolves with the user's team after `command`. */
async function executeCommand(sync: Sync, command: TeamCommand): Promise<Team | null> {
  const { api, userId } = sync;
  switch (command.type) {
    case 'create':
      await flushQueue(sync);
      return api.createTeam(command.values);
    case 'join':
      await flushQueue(sync);
      return api.acceptInvite(command.inviteCode);
    case 'leave':
      await flushQueue(sync);
      await api.removeMember(command.teamId, userId);
      return null;
    case 'delete':
      await flushQueue(sync);
      await api.deleteTeam(command.teamId);
      return null;
    case 'update':
      return api.updateTeam(command.teamId, command.values);
    case 'regenerateCode':
      return api.regenerateInviteCode(command.teamId);
    case 'transferOwnership':
      return api.transferOwnership(command.teamId, command.memberId);
    case 'removeMember':
      // The member is already gone if they left meanwhile, or if an earlier reply was lost.
      await api.removeMember(command.teamId, command.memberId).catch(ignoreNotFound);
      return api.getTeam(command.teamId);
  }
}

function useTeamRequest<Input, Output>(
  options: UseMutationOptions<Output, Error, Input>,
): TeamRequest<Input, Output> {
  const { mutateAsync, data, error, isPending, reset } = useMutation(options);
  function send(input: Input): Promise<boolean> {
    return mutateAsync(input).then(
      () => true,
      () => false,
    );
  }
  return { send, data, error, isPending, reset };
}

export function useTeamCommand(): TeamRequest<TeamCommand, Team | null> {
  const sync = useSync();
  const setCachedTeam = useSetCachedTeam();
  return useTeamRequest({
    mutationFn: (command: TeamCommand) => executeCommand(sync, command),
    async onSuccess(team) {
      await setCachedTeam(team);
      void sync.setTeamId(team?.id ?? null);
    },
    // After a refusal the cached team is out of date, and after a lost reply it may be.
    onError: () => void sync.queryClient.invalidateQueries({ queryKey: MEMBERSHIP_QUERY_KEY }),
  });
}

/** A mutation, because a query would be persisted and each refetch would count as a guess. */
export function useInvitePreview(): TeamRequest<string, TeamPreview> {
  const { api } = useSync();
  return useTeamRequest({ mutationFn: (inviteCode: string) => api.previewInvite(inviteCode) });
}
