import pg from 'pg';
import type { Logger } from 'pino';
import type { Announcement } from './announce';

const RECONNECT_MS = 1000;

export interface FeedOptions {
  database: pg.ClientConfig;
  /** How often the connection is tested, and how long it may take to answer. */
  heartbeatMs: number;
  log: Logger;
}

interface FeedHandlers {
  onAnnouncement(announcement: Announcement): void;
  /** The connection has just proved to be listening. */
  onHeartbeat(): void;
  /** From now until the next heartbeat, announcements are missed. */
  onLost(): void;
}

/** Keeps one connection listening for what any process announces. Returns a way to stop. */
export async function openFeed(
  { database, heartbeatMs, log }: FeedOptions,
  { onAnnouncement, onHeartbeat, onLost }: FeedHandlers,
): Promise<() => Promise<void>> {
  let current: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const patience = { connectionTimeoutMillis: 5000, query_timeout: heartbeatMs };
    const client = new pg.Client({ ...database, ...patience });
    current = client;
    client.on('error', (error) => replace(client, error));
    client.on('notification', ({ payload = '' }) =>
      onAnnouncement(JSON.parse(payload) as Announcement),
    );
    await client.connect().then(
      () => listen(client),
      (error: unknown) => replace(client, error),
    );
  }

  /** Listening again is harmless, and exposes a connection that died without a word. */
  async function listen(client: pg.Client): Promise<void> {
    await client.query('listen live_events').catch((error: unknown) => replace(client, error));
    if (client !== current) return;
    onHeartbeat();
    timer = setTimeout(() => void listen(client), heartbeatMs);
  }

  function replace(client: pg.Client, error: unknown): void {
    if (client !== current) return;
    log.warn({ err: error }, 'live events interrupted');
    void hangUp();
    timer = setTimeout(() => void connect(), RECONNECT_MS);
  }

  async function hangUp(): Promise<void> {
    const client = current;
    current = undefined;
    clearTimeout(timer);
    onLost();
    await client?.end();
  }

  await connect();
  return hangUp;
}
