import { randomBytes } from 'node:crypto';

import express, { type Router } from 'express';
import { z } from 'zod';

import { createToken } from '../src/auth/tokens';
import type { Database } from '../src/db/database';
import { rateLimitCounters } from '../src/db/tables';
import { createInputSchema, timeZoneSchema } from '../src/http/fieldSchemas';
import { parseInput } from '../src/http/validation';
import { upsertUser } from '../src/profiles/users';
import { parseDisplayName, parseEmail } from '../src/rules/input';
import { DAY_MS } from '../src/rules/localDate';
import { MAX_SESSION_SECONDS, MIN_EFFECTIVE_SECONDS } from '../src/rules/sessionLimits';
import { inviteSchema, newTeamSchema } from '../src/teams/schemas';
import type { FakeMailer } from './fakeMailer';
import type { OffsetClock } from './offsetClock';
import { createSampleUser } from './sampleUsers';
import { testLogins } from './seed';

const TEN_YEARS_DAYS = 3_653;

const latestCodeQuerySchema = z.object({ email: z.string().trim().toLowerCase().optional() });
const tokenSchema = z.object({ email: createInputSchema(parseEmail), timezone: timeZoneSchema });
const clockSchema = z.object({
  offsetMs: z
    .number()
    .min(-TEN_YEARS_DAYS * DAY_MS)
    .max(TEN_YEARS_DAYS * DAY_MS),
});
const sessionMinutesSchema = z
  .number()
  .min(MIN_EFFECTIVE_SECONDS / 60)
  .max(MAX_SESSION_SECONDS / 60);
const userSchema = z.object({
  displayName: createInputSchema(parseDisplayName).default('Alex'),
  timezone: timeZoneSchema,
  dailyMinutes: z
    .array(sessionMinutesSchema.or(z.literal(0)))
    .max(TEN_YEARS_DAYS)
    .default([]),
  team: newTeamSchema.or(inviteSchema).optional(),
});

/** Returns the unauthenticated routes that the preview's controls and the browser tests use. */
export function createDevRouter(
  database: Database,
  mailer: FakeMailer,
  clock: OffsetClock,
): Router {
  const router = express.Router();
  router.use(express.json());

  router.get('/logins', (_request, response) => {
    response.json({ items: testLogins });
  });

  router.get('/codes/latest', (request, response) => {
    const mail = mailer.findLatestMail(parseInput(latestCodeQuerySchema, request.query).email);
    response.json(mail ? { email: mail.email, code: mail.code } : null);
  });

  router.post('/tokens', async (request, response) => {
    const { email, timezone } = parseInput(tokenSchema, request.body);
    const now = clock.getTime();
    const user = await upsertUser(database, email, timezone, now);
    response
      .status(201)
      .json({ token: await createToken(database, user.id, now), userId: user.id });
  });

  router.get('/clock', (_request, response) => {
    response.json({ offsetMs: clock.offsetMs });
  });

  router.put('/clock', async (request, response) => {
    clock.offsetMs = parseInput(clockSchema, request.body).offsetMs;
    // The rate limiter reads the system's time, so its windows would not follow this clock.
    await database.delete(rateLimitCounters);
    response.json({ offsetMs: clock.offsetMs });
  });

  router.post('/users', async (request, response) => {
    const email = `user-${randomBytes(5).toString('hex')}@example.com`;
    const options = { ...parseInput(userSchema, request.body), email };
    const now = clock.getTime();
    const { user, team } = await createSampleUser(database, options, now);
    response.status(201).json({
      email,
      token: await createToken(database, user.id, now),
      userId: user.id,
      teamId: team?.id ?? null,
      inviteCode: team?.inviteCode ?? null,
    });
  });

  return router;
}
