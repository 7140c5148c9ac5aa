import { execFile, spawn, type ChildProcessByStdio } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import type { NewTeam } from '@/api/types';
import type { Credentials, Network } from '@/services/services';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';
const serverDirectory = path.join(__dirname, '../../server');

interface UserOptions {
  timezone: string;
  /** Effective minutes for each day, oldest first and ending today. */
  dailyMinutes?: number[];
  team?: NewTeam;
}

export interface DevUser extends Credentials {
  email: string;
  teamId: string | null;
}

export interface DevServer {
  network: Network;
  createUser(options: UserOptions): Promise<DevUser>;
  signIn(email: string, timezone: string): Promise<Credentials>;
  setTime(timeMs: number): Promise<void>;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

function readApiUrl(server: ChildProcessByStdio<null, Readable, null>): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      const apiUrl = /listening on (\S+)/.exec(line)?.[1];
      if (apiUrl) resolve(apiUrl);
    });
    server.on('exit', (code) => reject(new Error(`The dev server exited with code=${code}.`)));
  });
}

/** Starts the server's dev entry on a free loopback port, with a new database. */
export async function startDevServer(): Promise<DevServer> {
  const databaseName = `tallyfive_sync_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  const processOptions = {
    cwd: serverDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATABASE_URL: databaseUrl.href },
  };
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    ...processOptions,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const apiUrl = await readApiUrl(server);

  async function callDevRoute<Reply>(method: string, route: string, body: object): Promise<Reply> {
    const response = await fetch(`${apiUrl}/dev/${route}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} /dev/${route} failed: ${await response.text()}`);
    return (await response.json()) as Reply;
  }

  return {
    network: { apiUrl, fetch: (request) => fetch(request) },
    createUser: (options) => callDevRoute('POST', 'users', options),
    signIn: (email, timezone) => callDevRoute('POST', 'tokens', { email, timezone }),
    setTime: (timeMs) => callDevRoute('PUT', 'clock', { offsetMs: timeMs - Date.now() }),
    async stop() {
      server.kill();
      await exit;
      const script = `(await import('./dev/databases.ts')).dropDatabase('${databaseName}')`;
      const nodeArguments = ['--import', 'tsx', '--input-type', 'module', '--eval', script];
      await promisify(execFile)(process.execPath, nodeArguments, processOptions);
    },
  };
}
