import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';

import { dropDatabase, getDatabaseUrl } from '../dev/databases';
import { productionVariables, serverDirectory, startServerProcess } from '../dev/serverProcess';
import { startDatabaseProxy } from './support/tcpProxy';
import { generateDatabaseName, setUpTestDatabase } from './support/testDatabase';
import { runConcurrently } from './support/testServer';

const { databaseUrl, queryRows } = await setUpTestDatabase();
const devArguments = ['--import', 'tsx', 'dev/main.ts'];

function runNode(nodeArguments: string[], variables: object) {
  const options = { cwd: serverDirectory, env: { ...process.env, ...variables } };
  return promisify(execFile)(process.execPath, nodeArguments, options);
}

describe('the production build', () => {
  test.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET'])(
    'refuses to start without %s, and names it',
    async (name) => {
      const variables = {
        ...productionVariables,
        DATABASE_URL: databaseUrl,
        SMTP_URL: 'smtp://mail.invalid',
        [name]: '',
      };

      await expect(runNode(['dist/main.js'], variables)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining(`${name}: Required, but not set.`),
      });
    },
  );

  test('is bundled from src/ alone, so it holds no test login', async () => {
    const { sources } = JSON.parse(await readFile(`${serverDirectory}/dist/main.js.map`, 'utf8'));

    expect(new Set(sources.map((path) => path.split('/')[1]))).toEqual(new Set(['src']));
  });

  test('migrates an empty database when several instances try at once', async () => {
    await queryRows('drop schema public, drizzle cascade; create schema public');

    await runConcurrently(3, () => runNode(['dist/migrate.js'], { DATABASE_URL: databaseUrl }));

    expect(await queryRows('table users')).toEqual([]);
  });
});

describe('the dev entry', () => {
  test('creates its database, and signs a test login in with the code that it reports', async () => {
    const databaseName = generateDatabaseName();
    onTestFinished(() => dropDatabase(databaseName));
    const devServer = await startServerProcess(devArguments, {
      DATABASE_URL: getDatabaseUrl(databaseName),
    });
    onTestFinished(() => devServer.stop());
    const api = supertest(devServer.url);

    await api.post('/v1/auth/codes').send({ email: 'streak@example.com' });
    const { body: mail } = await api.get('/dev/codes/latest');
    const { body } = await api.post('/v1/auth/tokens').send({ ...mail, timezone: 'UTC' });

    expect(body.profile.bestStreak).toBe(6);
  });

  test('names DATABASE_URL and what to do when PostgreSQL is down', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.cutConnections();

    await expect(runNode(devArguments, { DATABASE_URL: proxy.url })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Start PostgreSQL, or set DATABASE_URL'),
    });
  });
});
