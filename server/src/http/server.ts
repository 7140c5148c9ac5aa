import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

// Above the 60 s that common proxies keep an idle connection, so they never reuse a closing one.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// The app has given up on a request by then.
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 100;

interface RunningServer {
  url: string;
  /** Stops accepting connections, and resolves once the requests under way are answered. */
  close(): Promise<void>;
}

async function drainServer(server: Server): Promise<void> {
  // close() leaves a busy keep-alive connection open, and goes on serving it.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const interval = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(interval);
  clearTimeout(timeout);
}

export async function startServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, host), 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`,
    close: () => drainServer(server),
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}
