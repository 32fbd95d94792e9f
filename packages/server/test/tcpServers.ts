import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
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
