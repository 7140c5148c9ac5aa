import type { LocalDate } from '@rules/localDate';

import type { DateRange } from '@/api/createApi';
import type { PointsPage } from '@/api/types';
import { sortBy } from '@/sync/lists';

import { getProgress, recordSession, type FakeStore, type FakeUser } from './fakeStore';
import { FakeProblem, type Routes } from './routes';

const POINTS_PAGE_DATE_COUNT = 20;

function filterByDate<Item extends { localDate: LocalDate }>(items: Item[], range: DateRange) {
  return items.filter(
    ({ localDate }) => range.startDate <= localDate && localDate <= range.endDate,
  );
}

/** Returns the page of the dates before `cursor`. */
function getPointsPage(user: FakeUser, cursor: LocalDate | undefined): PointsPage {
  let runningTotal = 0;
  const entries = sortBy(user.pointsEntries, ({ id }) => id)
    .map((entry) => ({ ...entry, userId: user.id, runningTotal: (runningTotal += entry.amount) }))
    .filter(({ localDate }) => cursor === undefined || localDate < cursor)
    .reverse();
  const dates = [...new Set(entries.map(({ localDate }) => localDate))];
  const pageDates = dates.slice(0, POINTS_PAGE_DATE_COUNT);
  return {
    items: entries.filter(({ localDate }) => pageDates.includes(localDate)),
    nextCursor: dates.length > pageDates.length ? pageDates[pageDates.length - 1] : null,
    totalPoints: user.history.totalPoints,
  };
}

export function createProgressRoutes(store: FakeStore): Routes {
  function findVisibleUser(caller: FakeUser, userId: string): FakeUser {
    if (userId === caller.id) return caller;
    const user = store.users.find(({ id }) => id === userId);
    if (!user?.teamId || user.teamId !== caller.teamId) throw new FakeProblem('notFound');
    return user;
  }

  return {
    createSession({ user, body }) {
      recordSession(user, body);
      return getProgress(store, user);
    },
    listSessions({ user, query }) {
      const sessions = sortBy(filterByDate(user.sessions, query), ({ id }) => id);
      return {
        items: sessions.map((session) => ({ ...session, userId: user.id, syncState: 'synced' })),
      };
    },
    listDailyRecords({ user, query }) {
      const records = filterByDate(user.history.dailyRecords, query);
      return {
        items: records.map((record) => ({ ...record, userId: user.id, teamId: user.teamId })),
      };
    },
    getProgress({ user, params }) {
      const progress = getProgress(store, findVisibleUser(user, params.userId));
      return params.userId === user.id ? progress : { ...progress, sessionIds: [] };
    },
    listPoints: ({ user, params, query }) =>
      getPointsPage(findVisibleUser(user, params.userId), query.cursor),
    listMilestones: ({ user }) => ({
      items: sortBy(user.milestones, ({ reachedAt }) => -Date.parse(reachedAt)),
    }),
    updateMilestone({ user, params, body }) {
      const milestone = user.milestones.find(({ id }) => id === params.milestoneId);
      if (!milestone) throw new FakeProblem('notFound');
      return Object.assign(milestone, body);
    },
  };
}
