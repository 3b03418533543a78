import type { Member } from '../accounts/user';
import type { Shipment, TimelineEntry } from './shipment';

/** Who acts on a shipment, and when. */
export interface Act {
  viewer: Member;
  now: string;
  clockLagMs?: number;
}

type Happening = Pick<TimelineEntry, 'type' | 'status'> & Partial<TimelineEntry>;

const STOP_EVENTS: TimelineEntry['type'][] = ['arrived', 'done', 'proof_added'];

/** Adds to the timeline, and keeps the status and version in step with it. */
export function withEntry(
  shipment: Shipment,
  happening: Happening,
  { viewer, now }: Act,
): Shipment {
  return {
    ...shipment,
    status: happening.status,
    version: shipment.version + (STOP_EVENTS.includes(happening.type) ? 0 : 1),
    updatedAt: now,
    timeline: [...shipment.timeline, { userId: viewer.id, at: now, recordedAt: now, ...happening }],
  };
}
