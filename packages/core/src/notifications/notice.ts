import { uniq } from 'es-toolkit';
import type { IssueReport } from '../issues/issue-report';
import type { Shipment, TimelineEntry } from '../shipments/shipment';
import { exceptionOf } from '../shipments/stop';

/** How an amendment's paths are summed up. The first match counts. */
const TERMS = [
  ['window', /^stops\.\d+\.window/],
  ['stops', /^stops/],
  ['cargo', /^cargo/],
  ['container', /^container/],
  ['parties', /^(shipper|consignee)/],
  ['customerRef', /^customerRef/],
  ['notes', /^notes/],
] as const;

type Term = (typeof TERMS)[number][0];

export interface ChangeNotice extends Pick<Shipment, 'status' | 'driverId' | 'vehiclePlate'> {
  type: 'status_change' | 'amendment' | 'assignment';
  event: Exclude<TimelineEntry['type'], 'arrived' | 'done' | 'proof_added'>;
  /** Who had the trip before this change. */
  previousDriverId: string | null;
  amendedTerms?: Term[];
}

/** What a notification is about, as ids and values. It is worded when it is read. */
export type Notice =
  | ChangeNotice
  | ({ type: 'issue'; issueId: string } & Pick<IssueReport, 'category' | 'status'>)
  | { type: 'eta_slip'; eta: string; slipMinutes: number }
  | { type: 'message'; messageId: string };

const TYPE_OF_EVENT: Partial<Record<ChangeNotice['event'], ChangeNotice['type']>> = {
  amended: 'amendment',
  assigned: 'assignment',
  released: 'assignment',
};

/** Builds at most one notice, for the last timeline entry that `after` adds to `before`. */
export function buildChangeNotice(before: Shipment | null, after: Shipment): ChangeNotice | null {
  const event = findNotifiableEvent(before, after);
  if (!event) return null;

  return {
    type: TYPE_OF_EVENT[event] ?? 'status_change',
    event,
    status: after.status,
    driverId: after.driverId,
    vehiclePlate: after.vehiclePlate,
    previousDriverId: before?.driverId ?? null,
    amendedTerms: event === 'amended' ? lastAmendedTerms(after) : undefined,
  };
}

/** Stop events are silent, unless late proof changes the outcome of a delivery that was notified. */
function findNotifiableEvent(
  before: Shipment | null,
  after: Shipment,
): ChangeNotice['event'] | null {
  const event = after.timeline.slice(before?.timeline.length).at(-1)?.type;
  if (!event || event === 'arrived' || event === 'done') return null;
  if (event !== 'proof_added') return event;

  const hasNewException = exceptionOf(after.stops) !== exceptionOf(before?.stops ?? []);
  return after.status === 'delivered' && hasNewException ? 'delivered' : null;
}

function lastAmendedTerms({ amendments }: Shipment): Term[] {
  const paths = Object.keys(amendments.at(-1)?.changes ?? {});
  return uniq(paths.flatMap((path) => TERMS.find(([, pattern]) => pattern.test(path))?.[0] ?? []));
}

const MAILED_EVENTS: ChangeNotice['event'][] = [
  'booked',
  'assigned',
  'released',
  'amended',
  'cancelled',
];

/** What changes someone's plans goes out by mail if it stays unread. */
export function isWorthMailing(notice: Notice): boolean {
  return 'event' in notice && MAILED_EVENTS.includes(notice.event);
}
