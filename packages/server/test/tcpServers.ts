import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '@shoreline/dev/api/loopbackServer';
import { onTestFinished } from 'vitest';

/** Starts a loopback server that sends no data, until the current test ends. */
export async function startSilentServer(
  handleSocket?: (socket: Socket) => void
) {
  const sockets: Socket[] = [];
  const server = createServer(handleSocket).listen(0, LOOPBACK_HOST);
  server.on('connection', socket => sockets.push(socket));
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  const { port } = server.address() as AddressInfo;
  return { host: LOOPBACK_HOST, port, sockets };
}

/** Returns a database URL whose server resets every connection. */
export async function createFailingDatabaseUrl(): Promise<string> {
  const { host, port } = await startSilentServer(socket => socket.destroy());
  return `postgres://postgres@${host}:${port}/shoreline`;
}

/** Forwards to `databaseUrl`. After `freezeConnections`, the open connections get no more responses, as in a failover. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const { host, port, sockets } = await startSilentServer(socket => {
    const upstream = connect(target).on('error', () => socket.destroy());
    socket.on('error', () => {}).on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  });
  url.host = `${host}:${port}`;
  return {
    databaseUrl: url.href,
    freezeConnections: () => sockets.forEach(socket => socket.unpipe()),
  };
}
