import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { DatabaseConnectionError, isDatabaseUnavailable } from './errors';

// Half of the app's 10 s request timeout, so that it receives a 503 before it aborts.
const DATABASE_TIMEOUT_MS = 5_000;

const drizzleConfig = { casing: 'snake_case' } as const;

/** Runs queries, either on the pool or inside a transaction. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };
export type Transaction = Executor & { $client: pg.PoolClient };

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Releases the row locks of an instance that crashed without closing its connections.
    idle_in_transaction_session_timeout: 3 * DATABASE_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits one for an idle client,
  // and a client in a transaction emits its own, which its next query then reports.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle(pool, drizzleConfig);
}

function memoizeByKey<Key extends object, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, create(key));
    return values.get(key) as Value;
  };
}

/** Returns a getter that builds a prepared query once for each executor, which it is bound to. */
export function definePreparedQuery<Query>(
  prepare: (executor: Executor) => Query,
): (executor: Executor) => Query {
  return memoizeByKey(prepare);
}

const getClientExecutor = memoizeByKey((client: pg.PoolClient) => drizzle(client, drizzleConfig));

/**
 * Commits if `run` resolves and rolls back if it rejects. Drizzle's own `transaction` leaks the
 * client when BEGIN fails, and its executor is new each time, so it can't reuse prepared queries.
 */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError(error);
  });
  const transaction = getClientExecutor(client);
  let isClientBroken = false;
  try {
    await transaction.execute('begin');
    const result = await run(transaction);
    await transaction.execute('commit');
    return result;
  } catch (error) {
    // Discarding the connection also rolls back, and doesn't wait for a second timeout.
    isClientBroken = isDatabaseUnavailable(error);
    if (!isClientBroken) await transaction.execute('rollback').catch(() => (isClientBroken = true));
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}
