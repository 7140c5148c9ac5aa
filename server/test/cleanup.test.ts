import { expect, test } from 'vitest';

import { deleteExpiredRows } from '../src/cleanup';
import { DAY_MS } from '../src/rules/localDate';
import { advanceTime, MINUTE_MS, setUpTestServer } from './support/testServer';

const server = await setUpTestServer();

test.each([
  ['59 seconds', 59_000, { codes: 1, counters: 3, tokens: 1 }],
  ['10 minutes', 10 * MINUTE_MS, { codes: 0, counters: 2, tokens: 1 }],
  ['90 days', 90 * DAY_MS, { codes: 0, counters: 0, tokens: 0 }],
])('removes exactly the rows that have expired after %s', async (_, durationMs, expected) => {
  await server.createUser();
  await server.requestCode('alex@example.com');
  advanceTime(durationMs);

  await deleteExpiredRows(server.database, new Date());

  const [counts] = await server.queryRows(`select
    (select count(*)::integer from sign_in_codes) as codes,
    (select count(*)::integer from rate_limit_counters) as counters,
    (select count(*)::integer from auth_tokens) as tokens`);
  expect(counts).toEqual(expected);
});
