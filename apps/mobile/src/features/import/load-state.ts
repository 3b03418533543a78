import type { PreviewLoad } from '@wayload/core';

export const LOAD_STATES = ['faulty', 'waiting', 'doubtful', 'ready', 'booked'] as const;
export type LoadState = (typeof LOAD_STATES)[number];

export function stateOf({ bookedAs, flaws, ready, warnings }: PreviewLoad): LoadState {
  if (bookedAs) return 'booked';
  if (flaws.length > 0) return 'faulty';
  if (!ready) return 'waiting';
  return warnings.length > 0 ? 'doubtful' : 'ready';
}
