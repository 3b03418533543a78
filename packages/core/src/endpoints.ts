import { accountEndpoints } from './accounts/endpoints';
import { boardEndpoints } from './board/endpoints';
import { consignmentNoteEndpoints } from './consignment-notes/endpoints';
import { exportEndpoints } from './exports/endpoints';
import { fleetEndpoints } from './fleet/endpoints';
import { fuelEndpoints } from './fuel/endpoints';
import { importEndpoints } from './imports/endpoints';
import { issueEndpoints } from './issues/endpoints';
import { liveEndpoints } from './live/endpoints';
import { messageEndpoints } from './messages/endpoints';
import { notificationEndpoints } from './notifications/endpoints';
import { photoEndpoints } from './photos/endpoints';
import { placeEndpoints } from './places/endpoints';
import { positionEndpoints } from './positions/endpoints';
import { privacyEndpoints } from './privacy/endpoints';
import { reportEndpoints } from './reports/endpoints';
import { searchEndpoints } from './search/endpoints';
import { shipmentEndpoints } from './shipments/endpoints';
import { systemEndpoints } from './system/endpoints';
import { tripEndpoints } from './trips/endpoints';
import { workspaceEndpoints } from './workspaces/endpoints';

/** The whole API. It types the app's client, validates on the server and documents itself. */
export const endpoints = {
  ...accountEndpoints,
  ...boardEndpoints,
  ...consignmentNoteEndpoints,
  ...exportEndpoints,
  ...fleetEndpoints,
  ...fuelEndpoints,
  ...importEndpoints,
  ...issueEndpoints,
  ...liveEndpoints,
  ...messageEndpoints,
  ...notificationEndpoints,
  ...photoEndpoints,
  ...placeEndpoints,
  ...positionEndpoints,
  ...privacyEndpoints,
  ...reportEndpoints,
  ...searchEndpoints,
  ...shipmentEndpoints,
  ...systemEndpoints,
  ...tripEndpoints,
  ...workspaceEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
