import type { fleetEndpoints } from '@wayload/core';
import type { Route, Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import { readCrewAdvice } from './crew-advice';
import { readOsmAndPing } from './osmand';
import { recordTrackerPing } from './tracker-pings';
import {
  addVehicle,
  editVehicle,
  issueTrackerAddress,
  listFleet,
  readVehicle,
  removeVehicle,
  revokeTrackerAddress,
} from './vehicles';

const reportFromTracker: Route<typeof fleetEndpoints.reportFromTracker> = async (call) =>
  recordTrackerPing(call, call.params.secret, await readOsmAndPing(call.request, call.now));

export const fleetRoutes: Routes<typeof fleetEndpoints> = {
  listFleet: (call) => listFleet(call, call.input),
  addVehicle: atomically((call) => addVehicle(call, call.input), readVehicle),
  editVehicle: atomically((call) => editVehicle(call, call.params.id, call.input), readVehicle),
  removeVehicle: atomically((call) => removeVehicle(call, call.params.id)),
  // The secret isn't stored, so a repeat can only answer with a new one.
  issueTrackerAddress: (call) => issueTrackerAddress(call, call.params.id),
  revokeTrackerAddress: atomically((call) => revokeTrackerAddress(call, call.params.id)),
  reportFromTracker,
  reportFromTrackerByQuery: reportFromTracker,
  getCrewAdvice: (call) => readCrewAdvice(call, call.params.id),
};
