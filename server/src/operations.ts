import { authOperations } from './auth/schemas';
import { healthOperations } from './health/schemas';
import { profileOperations } from './profiles/schemas';
import { progressOperations } from './progress/schemas';
import { sessionOperations } from './sessions/schemas';
import { teamOperations } from './teams/schemas';

/** The whole API, by `operationId`. */
export const operations = {
  ...authOperations,
  ...profileOperations,
  ...sessionOperations,
  ...progressOperations,
  ...teamOperations,
  ...healthOperations,
};
