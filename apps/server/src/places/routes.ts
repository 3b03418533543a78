import type { placeEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { atomically } from '../platform/idempotency';
import {
  addPlace,
  deletePlace,
  dismissSuggestedPosition,
  editPlace,
  listPlaces,
  readPlace,
} from './address-book';

export const placeRoutes: Routes<typeof placeEndpoints> = {
  listPlaces: (call) => listPlaces(call, call.input),
  addPlace: atomically((call) => addPlace(call, call.input), readPlace),
  editPlace: atomically((call) => editPlace(call, call.params.id, call.input), readPlace),
  deletePlace: atomically((call) => deletePlace(call, call.params.id)),
  dismissSuggestedPosition: atomically((call) => dismissSuggestedPosition(call, call.params.id)),
};
