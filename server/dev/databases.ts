import pg from 'pg';

import { runMigrations } from '../src/migrations';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';

/** Returns DATABASE_URL, or the address of a local PostgreSQL server. It may name no database. */
export function getConfiguredUrl(): URL {
  return new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
}

/** Returns the URL of the database `name` on the configured server. */
export function getDatabaseUrl(name: string): string {
  const url = getConfiguredUrl();
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${getConfiguredUrl().host} (${cause.message || cause.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to a running server and a user that may create ' +
        `databases. The default is ${DEFAULT_DATABASE_URL}.`,
      { cause },
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

/** Creates the database `name` unless it exists, migrates it, and returns its URL. */
export async function prepareDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  const databaseUrl = getDatabaseUrl(name);
  await runMigrations(databaseUrl);
  return databaseUrl;
}
