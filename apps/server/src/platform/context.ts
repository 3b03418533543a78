import type { Language, Member, Role } from '@wayload/core';
import type { Logger } from 'pino';
import type { Database } from './database';
import type { Mailer } from './mail';
import type { Switchboard } from './switchboard';

/** The server's outside world, which its entry point hands in. */
export interface Services {
  db: Database;
  switchboard: Switchboard;
  mailer: Mailer;
  log: Logger;
  /** Where people open the app, for the links in mail. It has no trailing slash. */
  publicUrl: string;
  clock: () => Date;
}

/** What a use case works with. One reading of the clock serves all that it does. */
export interface Context extends Omit<Services, 'clock'> {
  now: string;
}

export interface Viewer {
  id: string;
  role: Role | null;
  workspaceId: string | null;
  language: Language;
}

export interface UserContext extends Context {
  viewer: Viewer;
}

export interface MemberContext extends Context {
  viewer: Viewer & Member;
  /** How far the caller's clock is behind ours. */
  clockLagMs?: number;
}

export function createContext(services: Services): Context {
  // With the spread first, V8 would create a new hidden class for every context.
  return { now: services.clock().toISOString(), ...services };
}
