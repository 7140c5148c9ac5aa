import { parseArgs } from 'node:util';

import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app';
import { databaseConfigSchema, listenConfigSchema, loadConfig } from '../src/config';
import { createDatabase } from '../src/db/database';
import { createErrorHandler } from '../src/http/errorHandler';
import { startServer } from '../src/http/server';
import { createLogger } from '../src/logger';
import { defaultRateLimits } from '../src/rateLimiter';
import { dropDatabase, getConfiguredUrl, prepareDatabase } from './databases';
import { createFakeMailer } from './fakeMailer';
import { OffsetClock } from './offsetClock';
import { createDevRouter } from './routes';
import { seedDatabase, testLogins } from './seed';

const DEFAULT_DATABASE_NAME = 'tallyfive_dev';
const AUTH_SECRET = 'development-only';
const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// Every user of a development machine or a test run shares one IP address.
const perIpLimit = { maxCount: 100_000, windowSeconds: 60 };
const rateLimits = {
  ...defaultRateLimits,
  codesPerIp: perIpLimit,
  unknownInvitesPerIp: perIpLimit,
};

async function startDevServer(): Promise<void> {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const config = loadConfig(databaseConfigSchema.partial().extend(listenConfigSchema.shape));
  const databaseName = decodeURI(getConfiguredUrl().pathname.slice(1)) || DEFAULT_DATABASE_NAME;

  const logger = createLogger();
  logger.level = 'warn';
  const clock = new OffsetClock();
  const mailer = createFakeMailer(({ email, code }) =>
    console.log(`Sign-in code for ${email}: ${code}`),
  );

  if (flags.reset) await dropDatabase(databaseName);
  const database = createDatabase(await prepareDatabase(databaseName), logger);
  await seedDatabase(database, AUTH_SECRET, clock.getTime());

  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 600 }));
  app.use('/dev', createDevRouter(database, mailer, clock), createErrorHandler(logger));
  app.use(
    createApp({
      database,
      mailer,
      clock,
      authSecret: AUTH_SECRET,
      rateLimits,
      logger,
      trustedProxyCount: 0,
    }),
  );

  const { url } = await startServer(app, config.HOST, config.PORT);
  console.log(`Tallyfive API listening on ${url}`);
  console.log('Sign-in codes are printed here. Test logins:');
  for (const { email, description } of testLogins) console.log(`  ${email} (${description})`);
}

await startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
