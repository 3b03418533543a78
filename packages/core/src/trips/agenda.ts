import { orderBy, sortBy } from 'es-toolkit';
import type { Shipment } from '../shipments/shipment';
import { digestOf } from '../shipments/summary';
import { localDayOf } from '../values/local-time';

/** How long a driver can still add photos, fuel stops and issues to a trip that has ended. */
export const RECENT_TRIP_DAYS = 7;

const AGENDA_GROUPS = ['running', 'overdue', 'today', 'coming', 'ended'] as const;
export type AgendaGroup = (typeof AGENDA_GROUPS)[number];

/** Whether the first window touches today, by the pickup's own calendar. */
export function isPickupToday(trip: Shipment, now: string): boolean {
  const { windowFrom, windowTo, timeZone } = digestOf(trip).origin;
  const today = localDayOf(now, timeZone);
  return localDayOf(windowFrom, timeZone) <= today && today <= localDayOf(windowTo, timeZone);
}

function agendaGroupOf(trip: Shipment, now: string): AgendaGroup {
  if (trip.status === 'in_transit') return 'running';
  if (trip.status !== 'assigned') return 'ended';
  if (digestOf(trip).origin.windowTo < now) return 'overdue';
  return isPickupToday(trip, now) ? 'today' : 'coming';
}

/** A driver's trips in the order that they matter. Empty groups are left out. */
export function agendaOf(
  trips: Shipment[],
  now: string,
): { group: AgendaGroup; trips: Shipment[] }[] {
  return AGENDA_GROUPS.map((group) => {
    const members = trips.filter((trip) => agendaGroupOf(trip, now) === group);
    return {
      group,
      trips:
        group === 'ended'
          ? orderBy(members, ['updatedAt'], ['desc'])
          : sortBy(members, [({ stops }) => stops[0]?.windowFrom]),
    };
  }).filter((section) => section.trips.length > 0);
}
