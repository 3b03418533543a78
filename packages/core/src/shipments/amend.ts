import { isEqual, pick } from 'es-toolkit';
import { invalidField } from '../api/problems';
import { withEntry } from './act';
import { layOutStops, type BookingAct } from './book';
import { stopTermsSchema, type AmendedBooking } from './booking';
import { UNMANNED } from './dispatch';
import { statusAfter } from './lifecycle';
import { hasLoadChange } from './load-changes';
import type { Amendment, Shipment } from './shipment';
import type { Stop } from './stop';

type Changes = Amendment['changes'];
type Change = [path: string, change: Changes[string]];

export function amend(
  shipment: Shipment,
  { version, ...booking }: AmendedBooking,
  act: BookingAct,
): Shipment {
  const amended = {
    ...shipment,
    ...booking,
    stops: layOutStops(shipment, booking.stops, act),
    container: booking.container && { ...booking.container, shipmentId: shipment.id },
  };
  const changes = changesBetween(shipment, amended);
  const status = statusAfter(
    hasLoadChange(changes) ? 'amendLoad' : 'amend',
    act.viewer,
    shipment,
    version,
  );

  for (const fixed of ['type', 'carrierWorkspaceId'] as const) {
    if (booking[fixed] !== shipment[fixed]) throw invalidField(fixed, { key: 'fields.fixed' });
  }
  if (Object.keys(changes).length === 0) return shipment;

  const amendment = {
    id: act.newId(),
    shipmentId: shipment.id,
    userId: act.viewer.id,
    changes,
    at: act.now,
  };
  const releasedDriverId = status === shipment.status ? null : shipment.driverId;
  return withEntry(
    {
      ...amended,
      ...(releasedDriverId && UNMANNED),
      amendments: [...shipment.amendments, amendment],
    },
    { type: 'amended', status, amendmentId: amendment.id, driverId: releasedDriverId ?? undefined },
    act,
  );
}

function changesBetween(before: Shipment, after: Shipment): Changes {
  const terms = ['customerRef', 'shipper', 'consignee', 'cargo', 'container', 'notes'] as const;
  return Object.fromEntries([
    ...stopChanges(before.stops, after.stops),
    ...terms.flatMap((term) => differences(term, before[term], after[term])),
  ]);
}

const STOP_TERMS = stopTermsSchema.keyof().options;
const termsOf = (stop: Stop): Partial<Stop> => pick(stop, ['id', 'timeZone', ...STOP_TERMS]);

/** Stops are compared by id, so that moving one doesn't read as a change to each of its fields. */
function stopChanges(before: Stop[], after: Stop[]): Change[] {
  const edits = after.flatMap((stop, index) => {
    const earlier = before.find(({ id }) => id === stop.id);
    return earlier
      ? differences(`stops.${index}`, pick(earlier, STOP_TERMS), pick(stop, STOP_TERMS))
      : [];
  });
  const sameRoute = isEqual(
    before.map(({ id }) => id),
    after.map(({ id }) => id),
  );
  return sameRoute
    ? edits
    : [['stops', { from: before.map(termsOf), to: after.map(termsOf) }], ...edits];
}

/** Field by field while both sides have the same shape, and as a whole where they don't. */
function differences(path: string, from: unknown, to: unknown): Change[] {
  if (isEqual(from, to)) return [];
  if (!hasFields(from) || !hasFields(to) || Object.keys(from).length !== Object.keys(to).length) {
    return [[path, { from, to }]];
  }
  return Object.keys(to).flatMap((key) => differences(`${path}.${key}`, from[key], to[key]));
}

function hasFields(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
