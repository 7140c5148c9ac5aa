import type { QueryClient } from '@tanstack/react-query';

import type { Api } from '@/api/createApi';
import type { Profile, ProfileUpdate } from '@/api/types';

import { ownKeys } from './cache/queryKeys';

export interface ProfileActions {
  /** Changes the profile on the server. Rejects with an `ApiError`. */
  updateProfile(changes: ProfileUpdate): Promise<void>;
  /** Tells the server the device's zone, which decides its "today". Rejects with an `ApiError`. */
  updateTimeZone(timezone: string): Promise<void>;
  /** Records a change of team that the server has already made. */
  setTeamId(teamId: string | null): Promise<void>;
}

export function createProfileActions(api: Api, queryClient: QueryClient): ProfileActions {
  const profileFilter = { queryKey: ownKeys.profile };

  function updateCachedProfile(changes: Partial<Profile>): void {
    queryClient.setQueryData(ownKeys.profile, (profile) => profile && { ...profile, ...changes });
  }

  return {
    async updateProfile(changes) {
      const profile = await api.updateProfile(changes);
      await queryClient.cancelQueries(profileFilter);
      queryClient.setQueryData(ownKeys.profile, profile);
    },
    async updateTimeZone(timezone) {
      const isChanged = queryClient.getQueryData(ownKeys.profile)?.timezone !== timezone;
      // The reply is not cached, because it could undo a change that the user made meanwhile.
      await api.updateProfile({ timezone });
      if (isChanged) void queryClient.invalidateQueries();
    },
    async setTeamId(teamId) {
      await queryClient.cancelQueries(profileFilter);
      updateCachedProfile({ teamId });
      // Both hold the daily minimum, which follows the team.
      void queryClient.invalidateQueries(profileFilter);
      void queryClient.invalidateQueries({ queryKey: ownKeys.progress });
    },
  };
}
