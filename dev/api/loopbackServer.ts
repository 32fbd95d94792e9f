import { once } from 'node:events';
import type { RequestListener, ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpServer } from '@shoreline/server/src/http/createHttpServer';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an HTTP server on loopback. `port` 0 selects a free port. */
export async function startLoopbackServer(
  listener: RequestListener,
  port = 0,
  options: ServerOptions = {}
): Promise<LoopbackServer> {
  const server = createHttpServer(listener, options).listen(
    port,
    LOOPBACK_HOST
  );
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${address.port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
