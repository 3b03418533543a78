import { compact } from 'es-toolkit';
import type { Announcement } from '../platform/announce';

/** Has these workspaces and users read their members, invitations and partners again. */
export function workspaceChanged(...audiences: (string | null | undefined)[]): Announcement {
  return { audiences: compact(audiences), event: { topic: 'workspace' } };
}
