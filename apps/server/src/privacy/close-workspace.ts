import {
  abandon,
  cancel,
  confirmationSchema,
  may,
  Refusal,
  reject,
  translatorFor,
  validate,
  type Shipment,
  type TypedConfirmation,
} from '@wayload/core';
import type { MemberContext } from '../platform/context';
import { changeShipment } from '../shipments/change-shipment';
import { dismiss, hasAnotherAdmin } from '../workspaces/members';
import { readWorkspace, retireWorkspace } from '../workspaces/workspaces';
import { eraseAccount } from './erase-account';

/** The only admin's other way out. With a second admin, the company isn't one person's to close. */
export function closeWorkspace(caller: MemberContext, typed: TypedConfirmation): Promise<void> {
  const { workspaceId } = caller.viewer;
  return eraseAccount(caller, async (db) => {
    const context = { ...caller, db };
    const { name } = await readWorkspace(context, workspaceId);
    validate(confirmationSchema(name), typed);
    if (await hasAnotherAdmin(db, caller.viewer)) {
      throw new Refusal('conflict', { reason: { key: 'privacy.flaws.anotherAdmin' } });
    }

    await endOpenShipments(context);
    await retireWorkspace(db, workspaceId);
    const members = await db.rows<{ id: string }>('select id from users where workspace_id = $1', [
      workspaceId,
    ]);
    await Promise.all(members.map(({ id }) => dismiss(db, id)));
  });
}

// A load that a partner has on the road still has to arrive.
const LOCK_OPEN_SHIPMENTS = `
  select id from shipments where id = any(array(
    select id from visible_shipments
    where audience = $1 and status in ('requested', 'accepted', 'assigned', 'in_transit')
      and (status <> 'in_transit' or carrier_workspace_id = $1)
  )) order by id for no key update`;

async function endOpenShipments(context: MemberContext): Promise<void> {
  const { db, viewer } = context;
  const open = await db.rows<{ id: string }>(LOCK_OPEN_SHIPMENTS, [viewer.workspaceId]);
  for (const { id } of open) await changeShipment(context, id, endShipment);
}

function endShipment(shipment: Shipment, context: MemberContext): Shipment {
  const { viewer } = context;
  const reason = translatorFor(viewer.language)('privacy.closing.reason');
  const decision = { version: shipment.version, reason };

  if (may('cancel', viewer, shipment)) return cancel(shipment, decision, context);
  if (may('reject', viewer, shipment)) return reject(shipment, decision, context);
  return may('abandon', viewer, shipment) ? abandon(shipment, decision, context) : shipment;
}
