import type { Member } from '../accounts/user';
import { Refusal } from '../api/problems';
import { actsAs, type Capacity, type ShipmentSides } from './permissions';
import type { Shipment, ShipmentStatus } from './shipment';

export type ShipmentAction =
  | 'accept'
  | 'reject'
  | 'cancel'
  | 'amend'
  | 'amendLoad'
  | 'assign'
  | 'start'
  | 'recordStop'
  | 'deliver'
  | 'addProof'
  | 'abandon';

interface Move {
  action: ShipmentAction;
  who: Capacity[];
  from: ShipmentStatus[];
  /** Left out where the status stays as it is. */
  to?: ShipmentStatus;
}

/** Every legal move. The server's checks and the app's buttons both come from here. */
// prettier-ignore
const LIFECYCLE: Move[] = [
  { action: 'accept',     who: ['dispatcher'],           from: ['requested'],                         to: 'accepted' },
  { action: 'reject',     who: ['dispatcher'],           from: ['requested'],                         to: 'rejected' },
  { action: 'cancel',     who: ['booker'],               from: ['requested'],                         to: 'cancelled' },
  { action: 'cancel',     who: ['booker', 'dispatcher'], from: ['accepted', 'assigned'],              to: 'cancelled' },
  { action: 'amend',      who: ['booker'],               from: ['requested', 'accepted', 'assigned'] },
  { action: 'amendLoad',  who: ['booker'],               from: ['requested'] },
  { action: 'amendLoad',  who: ['booker'],               from: ['accepted', 'assigned'],              to: 'accepted' },
  { action: 'assign',     who: ['dispatcher'],           from: ['accepted', 'assigned'],              to: 'assigned' },
  { action: 'assign',     who: ['dispatcher'],           from: ['in_transit'] },
  { action: 'start',      who: ['driver'],               from: ['assigned'],                          to: 'in_transit' },
  { action: 'recordStop', who: ['driver', 'dispatcher'], from: ['in_transit'] },
  { action: 'deliver',    who: ['driver', 'dispatcher'], from: ['in_transit'],                        to: 'delivered' },
  { action: 'addProof',   who: ['driver', 'dispatcher'], from: ['in_transit', 'delivered'] },
  { action: 'abandon',    who: ['dispatcher'],           from: ['in_transit'],                        to: 'delivered' },
];

type Standing = ShipmentSides & Pick<Shipment, 'status'>;

export function may(action: ShipmentAction, member: Member, shipment: Standing): boolean {
  const move = moveFor(action, shipment);
  return move !== undefined && actsAs(move.who, member, shipment);
}

/**
 * The status that an action leads to, or a refusal. `seenVersion` is the version that the member
 * had before them, so that nobody agrees to terms that they haven't seen.
 */
export function statusAfter(
  action: ShipmentAction,
  member: Member,
  shipment: Standing & Pick<Shipment, 'version'>,
  seenVersion: number = shipment.version,
): ShipmentStatus {
  const move = moveFor(action, shipment);
  const who = move?.who ?? LIFECYCLE.flatMap((other) => (other.action === action ? other.who : []));

  if (!actsAs(who, member, shipment)) throw new Refusal('forbidden');
  if (seenVersion !== shipment.version) throw new Refusal('version_conflict');
  if (!move) throw new Refusal('illegal_transition');
  return move.to ?? shipment.status;
}

function moveFor(action: ShipmentAction, { status }: Standing): Move | undefined {
  return LIFECYCLE.find((move) => move.action === action && move.from.includes(status));
}
