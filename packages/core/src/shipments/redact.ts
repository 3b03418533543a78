import type { Member } from '../accounts/user';
import { actsAs, type ShipmentSides } from './permissions';
import type { Amendment, Shipment, TimelineEntry } from './shipment';

const RELEASE_REF = 'container.releaseRef';

/** Removes the fields of `shipment` that `viewer` may not see. Applied before it is sent to a client. */
export function redactShipment(viewer: Member, shipment: Shipment): Shipment {
  const people = shipment.people.map((person) =>
    person.workspaceId === viewer.workspaceId
      ? person
      : { ...person, phone: null, workspaceId: null },
  );
  if (!shipment.container || canSeeReleaseRef(viewer, shipment)) return { ...shipment, people };

  return {
    ...shipment,
    people,
    container: { ...shipment.container, releaseRef: null },
    amendments: shipment.amendments.map(withoutReleaseRef),
  };
}

/** Whoever knows the release reference can collect the container, so a carrier must accept first. */
export function canSeeReleaseRef(
  viewer: Member,
  shipment: ShipmentSides & { timeline: Pick<TimelineEntry, 'type'>[] },
): boolean {
  return (
    actsAs(['ownerOffice'], viewer, shipment) ||
    shipment.timeline.some(({ type }) => type === 'accepted')
  );
}

function withoutReleaseRef(amendment: Amendment): Amendment {
  if (!(RELEASE_REF in amendment.changes)) return amendment;
  return {
    ...amendment,
    changes: { ...amendment.changes, [RELEASE_REF]: { from: null, to: null } },
  };
}
