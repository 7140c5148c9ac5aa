import { defineRoute } from '../http/route';
import { listSessions } from './queries';
import { saveSession } from './saveSession';
import { sessionOperations } from './schemas';

export const sessionRoutes = [
  defineRoute(sessionOperations.createSession, async ({ context, response, caller, body, now }) => {
    const { isNew, progress } = await saveSession(context.database, caller, body, now);
    if (!isNew) response.status(200);
    return progress;
  }),

  defineRoute(sessionOperations.listSessions, async ({ context, caller, query }) => ({
    items: await listSessions(context.database, caller.id, query),
  })),
];
