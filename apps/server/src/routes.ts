import type { Endpoints } from '@wayload/core';
import { accountRoutes } from './accounts/routes';
import { boardRoutes } from './board/routes';
import { consignmentNoteRoutes } from './consignment-notes/routes';
import { exportRoutes } from './exports/routes';
import { fleetRoutes } from './fleet/routes';
import { fuelRoutes } from './fuel/routes';
import { importRoutes } from './imports/routes';
import { issueRoutes } from './issues/routes';
import { liveRoutes } from './live/routes';
import { messageRoutes } from './messages/routes';
import { notificationRoutes } from './notifications/routes';
import { photoRoutes } from './photos/routes';
import { placeRoutes } from './places/routes';
import type { Routes } from './platform/call';
import { positionRoutes } from './positions/routes';
import { privacyRoutes } from './privacy/routes';
import { reportRoutes } from './reports/routes';
import { searchRoutes } from './search/routes';
import { shipmentRoutes } from './shipments/routes';
import { systemRoutes } from './system/routes';
import { tripRoutes } from './trips/routes';
import { workspaceRoutes } from './workspaces/routes';

/** An endpoint without a route here doesn't compile. */
export const routes: Routes<Endpoints> = {
  ...accountRoutes,
  ...boardRoutes,
  ...consignmentNoteRoutes,
  ...exportRoutes,
  ...fleetRoutes,
  ...fuelRoutes,
  ...importRoutes,
  ...issueRoutes,
  ...liveRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...placeRoutes,
  ...positionRoutes,
  ...privacyRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...shipmentRoutes,
  ...systemRoutes,
  ...tripRoutes,
  ...workspaceRoutes,
};
