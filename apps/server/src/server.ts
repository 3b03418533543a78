import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { HEARTBEAT_MS } from '@wayload/core';
import express, { type RequestHandler } from 'express';
import type pg from 'pg';
import { authenticate } from './accounts/sessions';
import { JOBS } from './jobs';
import { apiRouter } from './platform/api-router';
import type { Services } from './platform/context';
import { openDatabase } from './platform/database';
import { startJobs, type Job } from './platform/jobs';
import { migrate } from './platform/migrate';
import { openSwitchboard } from './platform/switchboard';
import { webApp } from './platform/web-app';
import { routes } from './routes';

export const MIGRATIONS_DIR = join(import.meta.dirname, '../migrations');

export interface ServerOptions extends Pick<Services, 'mailer' | 'log' | 'publicUrl'> {
  database: pg.PoolConfig;
  host: string;
  port: number;
  tls?: https.ServerOptions;
  trustProxy?: boolean | number | string;
  /** Every request passes these first. */
  gates?: RequestHandler[];
  /** The browser build's folder. */
  webRoot?: string;
  clock?: Services['clock'];
  jobs?: Job[];
  heartbeatMs?: number;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Ends the event streams, and lets other requests and jobs under way finish. */
  stop(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {
    database,
    mailer,
    log,
    publicUrl,
    clock = () => new Date(),
    gates = [],
    jobs = JOBS,
    heartbeatMs = HEARTBEAT_MS,
  } = options;

  await migrate(database, MIGRATIONS_DIR);
  const db = openDatabase(database);
  const switchboard = await openSwitchboard({ database, heartbeatMs, log });
  const services: Services = { db, switchboard, mailer, log, publicUrl, clock };
  const stopJobs = await startJobs(jobs, services, database);

  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', options.trustProxy ?? false);
  for (const gate of gates) app.use(gate);
  app.use('/api', apiRouter(services, routes, authenticate));
  if (options.webRoot) app.use(webApp(options.webRoot));

  const listener = options.tls ? https.createServer(options.tls, app) : http.createServer(app);
  await once(listener.listen(options.port, options.host), 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    services,
    async stop() {
      await Promise.all([once(listener.close(), 'close'), switchboard.close(), stopJobs()]);
      await db.close();
    },
  };
}
