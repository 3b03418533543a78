import { PHOTO_URL_PREFIX } from '@wayload/core';

/** One kind of row that is held about a person, whose id is `$1`. */
export interface Holding {
  columns: string;
  /** A table as `t`, and a WHERE. */
  from: string;
  /** The column to page by, and a value below all of its own. Left out, it is `serial`. */
  order?: [column: string, start: string];
}

// The person may have left the company, so a shipment is named and its terms stay out.
const SHIPMENT = '(select ref from shipments where id = t.shipment_id) as shipment';
const TO_THEIR_ADDRESS = 'email = (select email from users where id = $1)';
const BY_SHIPMENT: Holding['order'] = ['shipment_id', '00000000-0000-0000-0000-000000000000'];

const issuesThey = (did: 'acknowledged' | 'resolved'): Holding => ({
  columns: `${SHIPMENT}, category, ${did}_note as note, ${did}_at as at`,
  from: `issues t where ${did}_by = $1`,
});

export const HOLDINGS: Record<string, Holding> = {
  sessions: {
    columns: 'last_used_at as "lastUsedAt"',
    from: 'sessions t where user_id = $1',
    order: ['token_hash', ''],
  },
  signInCodes: {
    columns: 'expires_at as "expiresAt"',
    from: `sign_in_codes t where ${TO_THEIR_ADDRESS}`,
    order: ['link_hash', ''],
  },
  invitations: {
    columns: `(select name from workspaces where id = workspace_id) as company, role, sent_at as "sentAt"`,
    from: `invites t where ${TO_THEIR_ADDRESS}`,
  },
  partnerRequests: {
    columns: '(select name from workspaces where id = workspace_a) as company',
    from: `partnerships t where ${TO_THEIR_ADDRESS}`,
  },
  actions: {
    columns: `${SHIPMENT}, type, reason, at, recorded_at as "recordedAt"`,
    from: 'timeline_entries t where user_id = $1',
  },
  assignments: {
    columns: `${SHIPMENT}, type, vehicle_plate as "vehiclePlate", at`,
    from: 'timeline_entries t where driver_id = $1',
  },
  issuesReported: {
    columns: `${SHIPMENT}, category, description, at`,
    from: 'issues t where reporter_id = $1',
  },
  issuesAcknowledged: issuesThey('acknowledged'),
  issuesResolved: issuesThey('resolved'),
  fuelStops: {
    columns: `${SHIPMENT}, litres, odometer_km as "odometerKm", lat, lng, at`,
    from: 'fuel_stops t where driver_id = $1',
  },
  photos: {
    columns: `'${PHOTO_URL_PREFIX}' || id as url, added_at as at`,
    from: 'photos t where added_by = $1',
  },
  messages: {
    columns: `${SHIPMENT}, text, phrase, at`,
    from: 'messages t where sender_id = $1',
  },
  threadsRead: {
    columns: `${SHIPMENT}, (select at from messages
      where shipment_id = t.shipment_id and serial = t.read_through) as "lastReadMessageAt"`,
    from: 'thread_readers t where user_id = $1',
    order: BY_SHIPMENT,
  },
  following: {
    columns: `${SHIPMENT}, t.following`,
    from: 'followers t where user_id = $1',
    order: BY_SHIPMENT,
  },
  notifications: {
    columns: `${SHIPMENT}, notice ->> 'type' as type, read, at`,
    from: 'notifications t where user_id = $1',
  },
};
