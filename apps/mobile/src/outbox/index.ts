export { isTripEntry, isUnsent, isWaiting, WAITING } from './entry';
export type { Action, Entry, TripEntry } from './entry';
export { idsOf, type Outbox } from './outbox';
export * from './SyncBadge';
export * from './use-outbox';
export * from './use-sending';
