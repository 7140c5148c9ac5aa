import { databaseConfigSchema, loadConfig } from './config';
import { runMigrations } from './migrations';

await runMigrations(loadConfig(databaseConfigSchema).DATABASE_URL);
console.log('The database is up to date.');
