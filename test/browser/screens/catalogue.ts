import { ACCOUNT_SCREENS } from './account-screens';
import { BOOKING_SCREENS } from './booking-screens';
import { DRIVER_SCREENS } from './driver-screens';
import { OFFICE_SCREENS } from './office-screens';
import { SHIPMENT_SCREENS } from './shipment-screens';

/**
 * Every screen of the app. An entry has:
 * - `name`: unique.
 * - `viewer`: a key of the seed's `viewers`, or 'visitor' for someone signed out.
 * - `route`: a route name from the app's `links.ts`.
 * - `shipment`: a key of the seed's `shipments`, where the route takes an id.
 * - `states`: name to `(app, seed) => Promise`. They run in order, each from the state before it.
 */
export const SCREENS = [
  ...ACCOUNT_SCREENS,
  ...BOOKING_SCREENS,
  ...SHIPMENT_SCREENS,
  ...OFFICE_SCREENS,
  ...DRIVER_SCREENS,
];
