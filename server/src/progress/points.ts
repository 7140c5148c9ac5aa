import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { pointsEntries, users } from '../db/tables';
import type { LocalDate } from '../rules/localDate';
import { getPointsEntryId } from '../rules/points';
import type { PointsPage } from './schemas';

// About four screens of rows.
const MAX_PAGE_SIZE = 50;

const getPageQuery = definePreparedQuery((executor) => {
  const userId = sql.placeholder('userId');
  const endDate = sql.placeholder('endDate');
  const { localDate, reason, amount, createdAt } = pointsEntries;
  const totalPoints = executor
    .select({ totalPoints: users.totalPoints })
    .from(users)
    .where(eq(users.id, userId));
  // Counting down from the total reads only the pages already seen, not the older history.
  const newerPoints = executor
    .select({ sum: sql`coalesce(sum(${amount}), 0)` })
    .from(pointsEntries)
    .where(and(eq(pointsEntries.userId, userId), gt(localDate, endDate)));

  return executor
    .select({
      localDate,
      reason,
      amount,
      createdAt,
      totalPoints: sql<number>`${totalPoints}`,
      newerPoints: sql<number>`${newerPoints}::integer`,
    })
    .from(pointsEntries)
    .where(and(eq(pointsEntries.userId, userId), lte(localDate, endDate)))
    .orderBy(desc(localDate), desc(reason))
    .limit(MAX_PAGE_SIZE + 1)
    .prepare('select_points_page');
});

/** Returns the newest entries dated `endDate` or earlier. A page never splits a date. */
export async function getPointsPage(
  executor: Executor,
  userId: string,
  endDate: LocalDate = 'infinity',
): Promise<PointsPage> {
  const rows = await getPageQuery(executor).execute({ userId, endDate });
  const { totalPoints = 0, newerPoints = 0 } = rows[0] ?? {};
  const nextCursor = rows[MAX_PAGE_SIZE]?.localDate ?? null;

  const items: PointsPage['items'] = [];
  let runningTotal = totalPoints - newerPoints;
  for (const { localDate, reason, amount, createdAt } of rows) {
    if (localDate === nextCursor) break;
    items.push({
      id: getPointsEntryId(localDate, reason),
      userId,
      localDate,
      reason,
      amount,
      runningTotal,
      createdAt: createdAt.toISOString(),
    });
    runningTotal -= amount;
  }
  return { items, nextCursor, totalPoints };
}
