import { createServer, type RequestListener, type Server } from 'node:http';

/** Above the common 60 s idle timeout of proxies and clients, which would otherwise reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export function createHttpServer(listener: RequestListener): Server {
  return createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
}
