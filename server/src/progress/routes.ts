import { defineRoute } from '../http/route';
import { listMilestones, setPosterShared } from './milestones';
import { getPointsPage } from './points';
import { getProgress, getVisibleUser, listDailyRecords } from './queries';
import { progressOperations } from './schemas';

export const progressRoutes = [
  defineRoute(progressOperations.getProgress, async ({ context, caller, params, now }) => {
    const user = await getVisibleUser(context.database, caller, params.userId);
    const progress = await getProgress(context.database, user, now);
    return user.id === caller.id ? progress : { ...progress, sessionIds: [] };
  }),

  defineRoute(progressOperations.listPoints, async ({ context, caller, params, query }) => {
    const user = await getVisibleUser(context.database, caller, params.userId);
    return getPointsPage(context.database, user.id, query.cursor);
  }),

  defineRoute(progressOperations.listDailyRecords, async ({ context, caller, query }) => ({
    items: await listDailyRecords(context.database, caller.id, query),
  })),

  defineRoute(progressOperations.listMilestones, async ({ context, caller }) => ({
    items: await listMilestones(context.database, caller.id),
  })),

  defineRoute(progressOperations.updateMilestone, ({ context, caller, params, body }) =>
    setPosterShared(context.database, caller.id, params.milestoneId, body.posterShared),
  ),
];
