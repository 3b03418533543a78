export { isTripEntry, isUnsent, isWaiting } from './entry';
export type { Action, Entry, TripEntry } from './entry';
export type { Outbox } from './outbox';
export * from './SyncBadge';
export * from './use-outbox';
export * from './use-sending';
