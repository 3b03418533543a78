import { audiencesOf, redactShipment, type Shipment } from '@wayload/core';
import { notifyOfChange } from '../notifications/notify';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import { updateTrack } from '../positions/update-track';
import { findShipment, loadShipment } from './read-shipment';
import { saveShipment } from './save-shipment';

type Decide = (shipment: Shipment, context: MemberContext) => Shipment | Promise<Shipment>;

/** The one way a shipment changes: lock it, let a rule in core decide, and record the outcome. */
export function changeShipment(
  caller: MemberContext,
  id: string,
  decide: Decide,
): Promise<Shipment> {
  return caller.db.transaction(async (db) => {
    const context = { ...caller, db };
    // Two statements, so that the second sees all that the lock's last holder wrote.
    const [, before] = await Promise.all([
      db.rows('select from shipments where id = $1 for no key update', [id]),
      findShipment(context, id),
    ]);

    const after = await decide(before, context);
    if (after !== before) await recordChange(context, before, after);
    return redactShipment(context.viewer, await loadShipment(db, id));
  });
}

export async function recordChange(
  context: MemberContext,
  before: Shipment | null,
  after: Shipment,
): Promise<void> {
  const audiences = [...new Set([before ?? after, after].flatMap(audiencesOf))];
  await Promise.all([
    saveShipment(context.db, before, after),
    notifyOfChange(context, before, after),
    updateTrack(context, after),
    announce(context.db, { audiences, event: { topic: 'shipments', id: after.id } }),
  ]);
}
