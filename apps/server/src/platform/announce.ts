import type { LiveEvent } from '@wayload/core';
import type { Database } from './database';

export interface Announcement {
  /** Workspace ids, which stand for their office staff, and user ids. */
  audiences: string[];
  event: LiveEvent;
}

export async function announce(db: Database, ...announcements: Announcement[]): Promise<void> {
  await db.rows(
    'select announce(audiences, event) from json_to_recordset($1) as each (audiences uuid[], event json)',
    [JSON.stringify(announcements)],
  );
}
