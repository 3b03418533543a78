import { randomUUID } from 'node:crypto';
import {
  audiencesOf,
  found,
  happenedAt,
  Refusal,
  worksIn,
  type Message,
  type NewMessage,
  type Page,
  type PageQuery,
  type ShipmentSides,
} from '@wayload/core';
import { recordFollowing } from '../notifications/following';
import { notifyOfMessage } from '../notifications/notify';
import { announce } from '../platform/announce';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { VISIBLE_SHIPMENTS, visibleTo } from '../shipments/visibility';
import { MESSAGE_COLUMNS } from './message-sql';

const SIDES = `
  select owner_workspace_id as "ownerWorkspaceId", carrier_workspace_id as "carrierWorkspaceId",
         driver_id as "driverId"
  from ${VISIBLE_SHIPMENTS} s where s.id = $3`;

const PAGE = `
  select page.* from ${VISIBLE_SHIPMENTS} s, lateral (
    select m.serial, ${MESSAGE_COLUMNS} from messages m
    where m.shipment_id = s.id and m.serial < $5 order by m.serial desc limit $6
  ) page
  where s.id = $4 order by page.serial desc`;

const BY_ID = `
  select ${MESSAGE_COLUMNS} from ${VISIBLE_SHIPMENTS} s join messages m on m.shipment_id = s.id
  where s.id = $4 and m.id = $5`;

const INSERT = `
  insert into messages (
    id, shipment_id, sender_id, workspace_id, by_driver, text, phrase, at, recorded_at
  ) values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
  on conflict do nothing returning id`;

export async function listMessages(
  context: MemberContext,
  shipmentId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const { db, viewer } = context;
  const values = [...visibleTo(viewer), viewer.id, shipmentId, ...pageBounds(query)];
  const rows = await db.rows<Numbered<Message>>(PAGE, values);
  if (rows.length === 0) await findSides(context, shipmentId);
  return toPage(rows, query);
}

export async function findMessage(
  { db, viewer }: MemberContext,
  shipmentId: string,
  id: string,
): Promise<Message> {
  return found(await db.row<Message>(BY_ID, [...visibleTo(viewer), viewer.id, shipmentId, id]));
}

export async function sendMessage(
  context: MemberContext,
  shipmentId: string,
  { id = randomUUID(), text, phrase, at }: NewMessage,
): Promise<Message> {
  const { db, viewer, now } = context;
  // One at a time, so that no message turns up behind a point that someone has read up to.
  const [, sides] = await Promise.all([
    db.rows('select from shipments where id = $1 for no key update', [shipmentId]),
    findSides(context, shipmentId),
  ]);

  const sender = [viewer.id, viewer.workspaceId, sides.driverId === viewer.id];
  const values = [id, shipmentId, ...sender, text, phrase, happenedAt(at, context), now];
  if (!(await db.row(INSERT, values))) throw new Refusal('conflict');

  const [message] = await Promise.all([
    findMessage(context, shipmentId, id),
    // Whoever asks should hear of the answer.
    worksIn('office', viewer) && recordFollowing(context, shipmentId, true),
    notifyOfMessage(context, shipmentId, id),
    announce(db, { audiences: audiencesOf(sides), event: { topic: 'messages', id: shipmentId } }),
  ]);
  return message;
}

async function findSides({ db, viewer }: MemberContext, id: string): Promise<ShipmentSides> {
  return found(await db.row<ShipmentSides>(SIDES, [...visibleTo(viewer), id]));
}
