import type { DataTag, InfiniteData, QueryKey } from '@tanstack/react-query';

import type { Milestone, Profile, Progress } from '@/api/types';

import type { Month, MonthHistory } from '../merge/month';
import type { LedgerPage } from '../merge/points';

/** A key from which `getQueryData` and `setQueryData` infer the type of the data. */
type Key<Data> = DataTag<QueryKey, Data, Error>;

export type LedgerPages = InfiniteData<LedgerPage, string | null>;

function createKey<Data>(...parts: string[]): Key<Data> {
  return parts as QueryKey as Key<Data>;
}

/** The keys of the signed-in user's own data. */
export const ownKeys = {
  profile: createKey<Profile>('profile'),
  progress: createKey<Progress>('progress'),
  /** The prefix of the lists that sessions add to. */
  history: ['history'],
  points: createKey<LedgerPages>('history', 'points'),
  milestones: createKey<Milestone[]>('history', 'milestones'),
  months: ['history', 'month'],
  month: (month: Month): Key<MonthHistory> => createKey('history', 'month', month),
};

export const teammateKeys = {
  all: ['teammate'],
  progress: (userId: string): Key<Progress> => createKey('teammate', userId, 'progress'),
  points: (userId: string): Key<LedgerPages> => createKey('teammate', userId, 'points'),
};
