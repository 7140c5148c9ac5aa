// Each subquery returns a list as one JSON value, so that a single statement reads a whole
// progress or team: in one round trip, and from one database snapshot.
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { dailyRecords, sessions, streaks, teamMinimums } from '../db/tables';
import { createDailyProgress, type DailyProgress } from '../rules/days';
import type { LocalDate } from '../rules/localDate';
import type { MinimumChange } from '../rules/minimum';
import type { Streak } from '../rules/streaks';

/** A daily record as an array, which is much cheaper to encode and parse than an object. */
export type DailyTuple = [localDate: LocalDate, effectiveSeconds: number, minApplied: number];

export function toDailyProgressList(tuples: DailyTuple[]): DailyProgress[] {
  return tuples.map((tuple) => createDailyProgress(...tuple));
}

/** Selects the daily records that match all of `conditions`, oldest first. */
export function selectDailyTuples(...conditions: SQL[]): SQL<DailyTuple[]> {
  const { localDate, effectiveSeconds, minApplied } = dailyRecords;
  return sql`to_json(array(
    select json_build_array(${localDate}, ${effectiveSeconds}, ${minApplied})
    from ${dailyRecords}
    where ${and(...conditions)}
    order by ${localDate}
  ))`;
}

/** Selects the user's streaks that end on the day before `startDate` or later, oldest first. */
export function selectStreaks(userId: SQLWrapper, startDate: SQLWrapper): SQL<Streak[]> {
  return sql`to_json(array(
    select json_build_object('startDate', ${streaks.startDate}, 'endDate', ${streaks.endDate})
    from ${streaks}
    where ${streaks.userId} = ${userId} and ${streaks.endDate} >= ${startDate}::date - 1
    order by ${streaks.endDate}
  ))`;
}

/** Selects the ids of the user's sessions from `startDate` on, in id order. */
export function selectSessionIds(userId: SQLWrapper, startDate: SQLWrapper): SQL<string[]> {
  // An ORDER BY could make the planner walk the primary key through the user's whole history.
  return sql`to_json(array(
    select ${sessions.id} from ${sessions}
    where ${sessions.userId} = ${userId} and ${sessions.localDate} >= ${startDate}
  ))`.mapWith((ids: string[]) => ids.sort());
}

/** Selects the team's minimums that can apply on `startDate` or later, oldest first. */
export function selectMinimumChanges(
  teamId: SQLWrapper,
  startDate: SQLWrapper,
): SQL<MinimumChange[]> {
  const { revision, changedAt, minMinutes } = teamMinimums;
  // A change made two days earlier precedes the start of `startDate` in every time zone.
  return sql`to_json(array(
    select json_build_object(
      'changedAtMs', round(date_part('epoch', ${changedAt}) * 1000),
      'minMinutes', ${minMinutes}
    )
    from ${teamMinimums}
    where ${teamMinimums.teamId} = ${teamId} and ${revision} >= (
      select coalesce(max(${revision}), 0) from ${teamMinimums}
      where ${teamMinimums.teamId} = ${teamId} and ${changedAt} < ${startDate}::date - 2
    )
    order by ${revision}
  ))`;
}
