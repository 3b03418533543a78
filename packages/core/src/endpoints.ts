import { accountEndpoints } from './accounts/endpoints';
import { fuelEndpoints } from './fuel/endpoints';
import { issueEndpoints } from './issues/endpoints';
import { liveEndpoints } from './live/endpoints';
import { notificationEndpoints } from './notifications/endpoints';
import { photoEndpoints } from './photos/endpoints';
import { placeEndpoints } from './places/endpoints';
import { positionEndpoints } from './positions/endpoints';
import { searchEndpoints } from './search/endpoints';
import { shipmentEndpoints } from './shipments/endpoints';
import { systemEndpoints } from './system/endpoints';
import { tripEndpoints } from './trips/endpoints';
import { workspaceEndpoints } from './workspaces/endpoints';

/** The whole API. It types the app's client, validates on the server and documents itself. */
export const endpoints = {
  ...accountEndpoints,
  ...fuelEndpoints,
  ...issueEndpoints,
  ...liveEndpoints,
  ...notificationEndpoints,
  ...photoEndpoints,
  ...placeEndpoints,
  ...positionEndpoints,
  ...searchEndpoints,
  ...shipmentEndpoints,
  ...systemEndpoints,
  ...tripEndpoints,
  ...workspaceEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
