import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { authRoutes } from './auth/routes';
import type { AppContext } from './context';
import { healthRoutes } from './health/routes';
import { createErrorHandler } from './http/errorHandler';
import { ProblemError } from './http/problem';
import { createRequestLogger } from './http/requestLogger';
import { profileRoutes } from './profiles/routes';
import { progressRoutes } from './progress/routes';
import { createRateLimiter, type RateLimits } from './rateLimiter';
import { sessionRoutes } from './sessions/routes';
import { teamRoutes } from './teams/routes';

interface AppOptions extends Omit<AppContext, 'rateLimiter'> {
  rateLimits: RateLimits;
  logger: Logger;
  /** The number of proxies in front of the server whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
}

const routes = [
  ...sessionRoutes,
  ...teamRoutes,
  ...progressRoutes,
  ...profileRoutes,
  ...authRoutes,
  ...healthRoutes,
];

export function createApp(options: AppOptions): Express {
  const { database, mailer, clock, authSecret, rateLimits, logger, trustedProxyCount } = options;
  const rateLimiter = createRateLimiter(database, rateLimits, authSecret);
  const context = { database, mailer, clock, authSecret, rateLimiter };

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep one user's data after sign-out.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const addRoute of routes) addRoute(app, context);
  app.use(() => {
    throw new ProblemError('notFound');
  });
  app.use(createErrorHandler(logger));
  return app;
}
