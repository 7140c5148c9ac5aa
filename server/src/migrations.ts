import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

// This path holds from src/ and from the bundle in dist/.
const migrationsDirectory = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies the pending migrations. Concurrent callers run one after another. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('tallyfive_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
