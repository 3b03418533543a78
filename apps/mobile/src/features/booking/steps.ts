import type { ShipmentType } from '@wayload/core';

export type Step = 'container' | 'parties' | 'stops' | 'cargo' | 'review';

export const STEPS: Record<ShipmentType, readonly [Step, ...Step[]]> = {
  road: ['parties', 'stops', 'cargo', 'review'],
  container: ['container', 'parties', 'stops', 'cargo', 'review'],
};

/** Where the cursor starts at a desk. */
export const FIRST_FIELDS: Partial<Record<Step, string>> = {
  container: 'container.containerType',
  parties: 'carrierWorkspaceId',
  stops: 'stops.0.address',
  cargo: 'cargo.0.description',
};

const STEP_OF_TERM: Partial<Record<string, Step>> = {
  container: 'container',
  carrierWorkspaceId: 'parties',
  customerRef: 'parties',
  shipper: 'parties',
  consignee: 'parties',
  stops: 'stops',
  cargo: 'cargo',
  notes: 'cargo',
};

export function stepOf(path: string): Step {
  return STEP_OF_TERM[path.replace(/\..*/, '')] ?? 'review';
}
