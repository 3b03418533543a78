import { compact } from 'es-toolkit';
import type { IssueCategory } from '../issues/issue-report';
import { isLoadPath } from '../shipments/load-changes';
import { delayOf } from '../shipments/summary';
import { isSilent } from '../tracking/silence';
import { minutesLate } from '../tracking/windows';
import type { BoardEntry } from './board-entry';

/** In descending priority, which is the board's sort order. */
export const CONCERN_KINDS = [
  'to_accept',
  'needs_driver',
  'amended',
  'late',
  'issue',
  'silent',
] as const;

export type ConcernKind = (typeof CONCERN_KINDS)[number];

type AmendedPart = 'window' | 'route' | 'cargo' | 'load';

export type Concern =
  | { kind: 'to_accept' | 'needs_driver' | 'silent' }
  | { kind: 'amended'; part: AmendedPart }
  | { kind: 'late'; delay: number | 'overdue' }
  | { kind: 'issue'; category: IssueCategory; count: number };

export function isUnstarted({ status }: BoardEntry): boolean {
  return status === 'requested' || status === 'accepted' || status === 'assigned';
}

/** Returns the reasons why `entry` needs attention at `now`, in `CONCERN_KINDS` order. */
export function getConcerns(entry: BoardEntry, now: string): Concern[] {
  const { status, driverId, position, startedAt, openIssues } = entry;
  const isRunning = status === 'in_transit';
  const part = getAmendedPart(entry);
  const delay = getMaxDelay(entry, now);
  const [category] = openIssues;
  // Until the first position arrives, the silence timeout counts from `startedAt`.
  const lastActivity = position ?? (startedAt ? { at: startedAt } : null);

  return compact<Concern | false | undefined>([
    status === 'requested' && { kind: 'to_accept' },
    (status === 'accepted' || (isRunning && !driverId)) && { kind: 'needs_driver' },
    part && { kind: 'amended', part },
    delay !== 0 && { kind: 'late', delay },
    category && { kind: 'issue', category, count: openIssues.length },
    isRunning && isSilent(lastActivity, now) && { kind: 'silent' },
  ]);
}

function getMaxDelay(entry: BoardEntry, now: string): number | 'overdue' {
  if (isUnstarted(entry)) return minutesLate(now, entry.pickupTo);

  const delays = entry.pendingStops.map(({ eta, windowTo }) =>
    eta ? delayOf(eta, windowTo, now) : 0,
  );
  return delays.every((delay) => delay !== 'overdue') ? Math.max(0, ...delays) : 'overdue';
}

function getAmendedPart({ amendedPaths }: BoardEntry): AmendedPart | undefined {
  const paths = amendedPaths.filter(isLoadPath);
  const stopPaths = paths.filter((path) => path.startsWith('stops'));

  if (paths.length === 0) return undefined;
  if (stopPaths.length === 0) return 'cargo';
  if (stopPaths.length < paths.length) return 'load';
  return stopPaths.every((path) => path.includes('.window')) ? 'window' : 'route';
}
