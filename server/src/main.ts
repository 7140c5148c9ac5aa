import { createApp } from './app';
import { createSmtpMailer } from './auth/mailer';
import { startCleanup } from './cleanup';
import { systemClock } from './clock';
import { loadConfig, serverConfigSchema } from './config';
import { createDatabase } from './db/database';
import { startServer, waitForShutdownSignal } from './http/server';
import { createLogger } from './logger';
import { defaultRateLimits } from './rateLimiter';

const config = loadConfig(serverConfigSchema);
const logger = createLogger();
const database = createDatabase(config.DATABASE_URL, logger);
const app = createApp({
  database,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  clock: systemClock,
  authSecret: config.AUTH_SECRET,
  rateLimits: defaultRateLimits,
  logger,
  trustedProxyCount: config.TRUST_PROXY,
});

const shutdownSignal = waitForShutdownSignal();
const server = await startServer(app, config.HOST, config.PORT);
const stopCleanup = startCleanup(database, systemClock, logger);
logger.info({ url: server.url }, 'Listening');

await shutdownSignal;
logger.info('Draining');
stopCleanup();
await server.close();
await database.$client.end();
