import type { Endpoints } from '@wayload/core';
import { accountRoutes } from './accounts/routes';
import { fuelRoutes } from './fuel/routes';
import { issueRoutes } from './issues/routes';
import { liveRoutes } from './live/routes';
import { notificationRoutes } from './notifications/routes';
import { photoRoutes } from './photos/routes';
import { placeRoutes } from './places/routes';
import type { Routes } from './platform/call';
import { positionRoutes } from './positions/routes';
import { searchRoutes } from './search/routes';
import { shipmentRoutes } from './shipments/routes';
import { systemRoutes } from './system/routes';
import { tripRoutes } from './trips/routes';
import { workspaceRoutes } from './workspaces/routes';

/** An endpoint without a route here doesn't compile. */
export const routes: Routes<Endpoints> = {
  ...accountRoutes,
  ...fuelRoutes,
  ...issueRoutes,
  ...liveRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...placeRoutes,
  ...positionRoutes,
  ...searchRoutes,
  ...shipmentRoutes,
  ...systemRoutes,
  ...tripRoutes,
  ...workspaceRoutes,
};
