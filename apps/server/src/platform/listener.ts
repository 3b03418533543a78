import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';

// Above the idle timeout of common proxies, which answer 502 if the server closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface ListenerOptions {
  host: string;
  port: number;
  tls?: https.ServerOptions;
}

interface Listener {
  port: number;
  /** Stops accepting connections, and closes each open one after its response. */
  drainConnections(): Promise<void>;
  destroyConnections(): void;
}

export async function startListener(
  app: http.RequestListener,
  { host, port, tls }: ListenerOptions,
): Promise<Listener> {
  const server: http.Server = tls ? https.createServer(tls, app) : http.createServer(app);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening').catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST=${host} PORT=${port}: ${cause.message}`, { cause });
  });

  return {
    port: (server.address() as AddressInfo).port,
    async drainConnections() {
      server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
      const idleCheckTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      await once(server.close(), 'close');
      clearInterval(idleCheckTimer);
    },
    destroyConnections: () => server.closeAllConnections(),
  };
}
