import { found, redactShipment, type Shipment } from '@wayload/core';
import type { MemberContext } from '../platform/context';
import type { Database } from '../platform/database';
import { SHIPMENT_COLUMNS, SHIPMENT_JOINS } from './shipment-sql';
import { VISIBLE_SHIPMENTS, visibleTo } from './visibility';

const VISIBLE_BY_ID = `select ${SHIPMENT_COLUMNS} from ${VISIBLE_SHIPMENTS} s ${SHIPMENT_JOINS} where s.id = $3`;
const ANY_BY_ID = `select ${SHIPMENT_COLUMNS} from shipments s ${SHIPMENT_JOINS} where s.id = $1`;

/** The shipment as the viewer may see it. */
export async function readShipment(context: MemberContext, id: string): Promise<Shipment> {
  return redactShipment(context.viewer, await findShipment(context, id));
}

/** The whole record of a shipment that is visible to the viewer. It is for rules, not for replies. */
export async function findShipment({ db, viewer }: MemberContext, id: string): Promise<Shipment> {
  return found(await db.row<Shipment>(VISIBLE_BY_ID, [...visibleTo(viewer), id]));
}

/** The whole record of any shipment. The caller answers for who gets to see it. */
export async function loadShipment(db: Database, id: string): Promise<Shipment> {
  return found(await db.row<Shipment>(ANY_BY_ID, [id]));
}
