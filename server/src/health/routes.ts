import { ProblemError } from '../http/problem';
import { defineRoute } from '../http/route';
import { healthOperations } from './schemas';

export const healthRoutes = [
  defineRoute(healthOperations.getHealth, async ({ context }) => {
    await context.database.execute('select 1').catch((cause: unknown) => {
      throw new ProblemError('databaseUnavailable', { cause });
    });
    return { status: 'ok' as const };
  }),
];
