import { execSync, spawn, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const serverDirectory = fileURLToPath(new URL('..', import.meta.url));

interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends `signal`, and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function buildServer(): void {
  execSync('npm run build', { cwd: serverDirectory, stdio: 'pipe' });
}

/** Runs Node with `nodeArguments` on a free loopback port, and resolves once it prints its URL. */
export async function startServerProcess(
  nodeArguments: string[],
  variables: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: serverDirectory,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.on('exit', resolve));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findUrl(chunk: Buffer) {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(chunk.toString());
      if (!match) return;
      child.stdout.off('data', findUrl).resume();
      resolve(match[0]);
    });
    child.on('exit', (code) => reject(new Error(`The server exited with code=${code}.`)));
  });
  return {
    url,
    child,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export const productionVariables = {
  NODE_ENV: 'production',
  MAIL_FROM: 'Tallyfive <sign-in@example.com>',
  AUTH_SECRET: 'a-secret-for-tests-and-benchmarks-only',
  TRUST_PROXY: '1',
};

/** Starts the output of `buildServer`. */
export function startProductionProcess(
  databaseUrl: string,
  smtpUrl: string,
): Promise<ServerProcess> {
  return startServerProcess(['dist/main.js'], {
    ...productionVariables,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
  });
}
