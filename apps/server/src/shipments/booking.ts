import { randomUUID } from 'node:crypto';
import { invalidField, type AmendedBooking, type Booking, type Shipment } from '@wayload/core';
import { amend, book, type Registration } from '@wayload/core/booking';
import { findChangedSites, rememberPlaces } from '../places/remember-places';
import type { MemberContext } from '../platform/context';
import { changeShipment, recordChange } from './change-shipment';

export function bookShipment(caller: MemberContext, booking: Booking): Promise<Shipment> {
  return caller.db.transaction(async (db) => {
    const context = { newId: randomUUID, ...caller, db };
    const shipment = book(booking, await register(context, booking), context);
    await Promise.all([
      recordChange(context, null, shipment),
      rememberPlaces(context, booking.stops),
    ]);
    return shipment;
  });
}

export function amendShipment(
  caller: MemberContext,
  id: string,
  booking: AmendedBooking,
): Promise<Shipment> {
  return changeShipment(caller, id, async (shipment, context) => {
    const amended = amend(shipment, booking, { ...context, newId: randomUUID });
    await rememberPlaces(context, findChangedSites(shipment.stops, amended.stops));
    return amended;
  });
}

/** Draws a reference, provided that the carrier is the own fleet or an active partner. */
async function register(
  { db, viewer, now }: MemberContext,
  booking: Booking,
): Promise<Registration> {
  const registration = await db.row<Registration>(
    `select next_reference($4) as ref, owner.name as "ownerName", carrier.name as "carrierName",
            json_build_array(json_build_object(
              'id', booker.id, 'name', booker.name, 'phone', booker.phone, 'workspaceId', owner.id
            )) as people
     from workspaces owner, workspaces carrier, users booker
     where owner.id = $1 and carrier.id = $2 and booker.id = $3 and ($1 = $2 or exists (
       select from partnerships
       where status = 'active' and least(workspace_a, workspace_b) = least($1, $2)
         and greatest(workspace_a, workspace_b) = greatest($1, $2)
     ))`,
    [viewer.workspaceId, booking.carrierWorkspaceId, viewer.id, now],
  );
  if (!registration) throw invalidField('carrierWorkspaceId', { key: 'fields.notAPartner' });
  return registration;
}
