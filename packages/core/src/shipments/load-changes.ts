import type { Amendment } from './shipment';

/** The paths of the changes that require the carrier to plan again. */
const LOAD_PATH = /^(stops|cargo|container\.(containerType|grossKg))\b/;

export function isLoadPath(path: string): boolean {
  return LOAD_PATH.test(path);
}

export function hasLoadChange(changes: Amendment['changes']): boolean {
  return Object.keys(changes).some(isLoadPath);
}
