import { and, desc, eq, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { milestones } from '../db/tables';
import { ProblemError } from '../http/problem';
import { getMilestoneId } from '../rules/milestones';
import type { Milestone } from './schemas';

const getMilestonesQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(milestones)
    .where(eq(milestones.userId, sql.placeholder('userId')))
    .orderBy(desc(milestones.localDate), milestones.kind, milestones.value)
    .prepare('select_milestones'),
);

export async function listMilestones(executor: Executor, userId: string): Promise<Milestone[]> {
  const rows = await getMilestonesQuery(executor).execute({ userId });
  return rows.map((row) => ({
    id: getMilestoneId(row.kind, row.value, row.localDate),
    ...row,
    reachedAt: row.reachedAt.toISOString(),
  }));
}

export async function setPosterShared(
  executor: Executor,
  userId: string,
  milestoneId: string,
  posterShared: boolean,
): Promise<Milestone> {
  const milestone = (await listMilestones(executor, userId)).find(({ id }) => id === milestoneId);
  if (!milestone) throw new ProblemError('notFound');
  await executor
    .update(milestones)
    .set({ posterShared })
    .where(
      and(
        eq(milestones.userId, userId),
        eq(milestones.localDate, milestone.localDate),
        eq(milestones.kind, milestone.kind),
        eq(milestones.value, milestone.value),
      ),
    );
  return { ...milestone, posterShared };
}
