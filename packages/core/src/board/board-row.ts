import { sortBy } from 'es-toolkit';
import type { Member } from '../accounts/user';
import { searchTermsOf } from '../search/search-text';
import { may } from '../shipments/lifecycle';
import { phoneLinkOf } from '../trips/phone-link';
import { CONCERN_KINDS, getConcerns, type Concern, type ConcernKind } from './attention';
import type { BoardEntry } from './board-entry';

export type BoardAction = 'accept' | 'assign' | 'call' | 'open';

export interface BoardRow extends BoardEntry {
  concerns: Concern[];
  /** The viewer's next action, derived from the highest-priority concern. */
  action: BoardAction;
}

/** Sorts by concern priority, then by `pickupFrom`, which stays stable across position updates. */
export function buildBoardRows(
  entries: readonly BoardEntry[],
  viewer: Member,
  now: string,
): BoardRow[] {
  const rows = entries.map((entry) => {
    const concerns = getConcerns(entry, now);
    return { ...entry, concerns, action: getNextAction(concerns[0]?.kind, viewer, entry) };
  });
  return sortBy(rows, [getPriority, 'pickupFrom', 'ref']);
}

/** Lower values sort first. A breakdown on a running trip precedes every `ConcernKind`. */
function getPriority({ status, openIssues, concerns: [first] }: BoardRow): number {
  if (status === 'in_transit' && openIssues.includes('vehicle_breakdown')) return -1;
  return first ? CONCERN_KINDS.indexOf(first.kind) : CONCERN_KINDS.length;
}

function getNextAction(
  kind: ConcernKind | undefined,
  viewer: Member,
  entry: BoardEntry,
): BoardAction {
  switch (kind) {
    case 'to_accept':
      return may('accept', viewer, entry) ? 'accept' : 'open';
    case 'needs_driver':
      return may('assign', viewer, entry) ? 'assign' : 'open';
    case 'late':
    case 'silent':
      return entry.driverId !== viewer.id && phoneLinkOf(entry.driverPhone) ? 'call' : 'open';
    default:
      return 'open';
  }
}

export function hasConcern({ concerns }: BoardRow, kind: ConcernKind): boolean {
  return concerns.some((concern) => concern.kind === kind);
}

export function filterBoardRows(
  rows: readonly BoardRow[],
  kind: ConcernKind | null,
  query: string,
): BoardRow[] {
  const terms = searchTermsOf(query);
  return rows.filter(
    (row) =>
      (!kind || hasConcern(row, kind)) && terms.every((term) => row.searchText.includes(term)),
  );
}
