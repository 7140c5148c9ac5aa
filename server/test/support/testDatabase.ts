import { randomBytes } from 'node:crypto';

import { afterAll, expect, onTestFinished } from 'vitest';

import { dropDatabase, prepareDatabase } from '../../dev/databases';
import { createDatabase } from '../../src/db/database';
import { createLogger } from '../../src/logger';

export function generateDatabaseName() {
  return `tallyfive_test_${randomBytes(6).toString('hex')}`;
}

/** Creates a migrated database that lasts for the calling test file. */
export async function setUpTestDatabase() {
  const name = generateDatabaseName();
  const databaseUrl = await prepareDatabase(name);
  const database = createDatabase(databaseUrl, createLogger({ write() {} }));
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(name);
  });

  const queryRows = async (text: string) => (await database.$client.query(text)).rows;

  /** Returns every row of every table as one string. */
  async function dumpTables() {
    const tables = await queryRows(
      "select tablename from pg_tables where schemaname = 'public' order by tablename",
    );
    const rows = await Promise.all(tables.map(({ tablename }) => queryRows(`table ${tablename}`)));
    return JSON.stringify(rows);
  }

  /** Runs `statement` in a transaction, whose locks last until the returned function is called. */
  async function acquireLock(statement: string) {
    const client = await database.$client.connect();
    onTestFinished(() => client.release(true));
    await client.query(`begin; ${statement}`);
    return () => client.query('rollback');
  }

  function waitForBlockedQueries(count: number) {
    const selectBlocked = `select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    return expect.poll(() => queryRows(selectBlocked)).toHaveLength(count);
  }

  return { database, databaseUrl, queryRows, dumpTables, acquireLock, waitForBlockedQueries };
}
