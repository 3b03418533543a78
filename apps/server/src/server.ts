import { join } from 'node:path';
import { HEARTBEAT_MS } from '@wayload/core';
import { withTimeout } from 'es-toolkit';
import express, { type RequestHandler } from 'express';
import type pg from 'pg';
import { authenticate } from './accounts/sessions';
import { JOBS } from './jobs';
import { createApiRouter } from './platform/api-router';
import type { Services } from './platform/context';
import { openDatabase, DEFAULT_STATEMENT_TIMEOUT_MS, addTimeouts } from './platform/database';
import { startJobs, type Job } from './platform/jobs';
import { startListener, type ListenerOptions } from './platform/listener';
import { migrate } from './platform/migrate';
import { createRateLimiter, DEFAULT_REQUESTS_PER_MINUTE } from './platform/rate-limit';
import { openSwitchboard } from './platform/switchboard';
import { webApp } from './platform/web-app';
import { routes } from './routes';

export const MIGRATIONS_DIR = join(import.meta.dirname, '../migrations');

// Below the 10 s that Docker allows between SIGTERM and SIGKILL.
const DEFAULT_SHUTDOWN_TIMEOUT_MS = 8000;

export interface ServerOptions
  extends ListenerOptions, Pick<Services, 'mailer' | 'log' | 'publicUrl'> {
  database: pg.PoolConfig;
  statementTimeoutMs?: number;
  requestsPerMinute?: number;
  trustProxy?: boolean | number | string;
  /** Runs before the routes, for every request. */
  middleware?: RequestHandler[];
  /** The browser build's folder. */
  webRoot?: string;
  clock?: Services['clock'];
  jobs?: Job[];
  heartbeatMs?: number;
  shutdownTimeoutMs?: number;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Ends the event streams, and waits up to `shutdownTimeoutMs` for running requests and jobs. */
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {
    database,
    mailer,
    log,
    publicUrl,
    clock = () => new Date(),
    middleware = [],
    jobs = JOBS,
    heartbeatMs = HEARTBEAT_MS,
    statementTimeoutMs = DEFAULT_STATEMENT_TIMEOUT_MS,
    requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
    shutdownTimeoutMs = DEFAULT_SHUTDOWN_TIMEOUT_MS,
  } = options;

  await migrate(database, MIGRATIONS_DIR);
  const db = openDatabase(addTimeouts(database, statementTimeoutMs));
  const switchboard = await openSwitchboard({ database, heartbeatMs, log });
  const services: Services = { db, switchboard, mailer, log, publicUrl, clock };
  const stopJobs = await startJobs(jobs, services, database);

  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', options.trustProxy ?? false);
  for (const handler of middleware) app.use(handler);
  const rateLimiter = createRateLimiter(requestsPerMinute);
  app.use('/api', createApiRouter(services, routes, { authenticate, rateLimiter }));
  if (options.webRoot) app.use(webApp(options.webRoot));

  const listener = await startListener(app, options);

  async function closeResources(): Promise<void> {
    await Promise.all([listener.drainConnections(), switchboard.close(), stopJobs()]);
    await db.close();
  }

  return {
    port: listener.port,
    services,
    stop: () =>
      withTimeout(closeResources, shutdownTimeoutMs).catch((error: unknown) => {
        log.warn({ err: error }, 'graceful shutdown failed');
        listener.destroyConnections();
      }),
  };
}
