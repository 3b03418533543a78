import type { IssueReport } from '../issues/issue-report';
import type { Shipment, TimelineEntry } from '../shipments/shipment';

interface ChangeNotice {
  type: 'status_change' | 'amendment' | 'assignment';
  event: Exclude<TimelineEntry['type'], 'arrived' | 'done'>;
  driverId: string | null;
  /** The driver who lost the trip through this change. */
  releasedDriverId: string | null;
}

/** What a notification is about, as ids and values. It is worded when it is read. */
export type Notice =
  | ChangeNotice
  | ({ type: 'issue'; issueId: string } & Pick<IssueReport, 'category' | 'status'>)
  | { type: 'eta_slip'; eta: string; slipMinutes: number }
  | { type: 'message' };

const TYPE_OF_EVENT: Partial<Record<ChangeNotice['event'], ChangeNotice['type']>> = {
  amended: 'amendment',
  assigned: 'assignment',
  released: 'assignment',
};

/** One action makes one notice, about the last thing that it added to the timeline. */
export function noticeOfChange(before: Shipment | null, after: Shipment): Notice | null {
  const event = after.timeline.slice(before?.timeline.length).at(-1)?.type;
  if (!event || event === 'arrived' || event === 'done') return null;

  return {
    type: TYPE_OF_EVENT[event] ?? 'status_change',
    event,
    driverId: after.driverId,
    releasedDriverId: before && before.driverId !== after.driverId ? before.driverId : null,
  };
}
