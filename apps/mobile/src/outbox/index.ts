export { isTripEntry, isUnsent, isWaiting } from './entry';
export type { Action, Entry, TripEntry } from './entry';
export * from './SyncBadge';
export * from './use-outbox';
export * from './use-sending';
