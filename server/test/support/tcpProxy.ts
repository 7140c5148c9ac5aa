import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** Forwards a loopback port to PostgreSQL until the test ends, so that the test can cut it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isRefusingConnections = false;

  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (isRefusingConnections) return client.destroy();
    const port = Number(target.port || 5432);
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    isRefusingConnections = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    cutConnections();
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    cutConnections,
    acceptConnections: () => (isRefusingConnections = false),
    /** Keeps the open connections, but forwards nothing more on them. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
