import { actsAs, may, type Member, type Shipment } from '@wayload/core';
import { compact } from 'es-toolkit';

export type OfferedAction =
  | 'accept'
  | 'openTrip'
  | 'assign'
  | 'reassign'
  | 'handOver'
  | 'amend'
  | 'reject'
  | 'report'
  | 'bookAgain'
  | 'cancel'
  | 'abandon';

/** What someone in the office can do with a shipment, their likeliest next step first. */
export function actionsOffered(member: Member, shipment: Shipment): OfferedAction[] {
  const books = actsAs(['booker'], member, shipment);
  const drives = actsAs(['driver'], member, shipment);
  const underWay = may('start', member, shipment) || may('recordStop', member, shipment);
  return compact([
    may('accept', member, shipment) && 'accept',
    drives && underWay && 'openTrip',
    may('assign', member, shipment) && assignmentOf(shipment),
    may('amend', member, shipment) && 'amend',
    may('reject', member, shipment) && 'reject',
    books && 'bookAgain',
    'report',
    !books && 'bookAgain',
    may('cancel', member, shipment) && 'cancel',
    may('abandon', member, shipment) && 'abandon',
  ] as const);
}

/** What giving a shipment to a driver is called in its present state. */
export function assignmentOf({
  status,
  driverId,
}: Pick<Shipment, 'status' | 'driverId'>): 'assign' | 'reassign' | 'handOver' {
  if (status === 'in_transit') return 'handOver';
  return driverId ? 'reassign' : 'assign';
}
