import type { IssueCategory, Proof } from '@wayload/core';
import type { Company, Driver, Person } from './companies';
import type { CONTAINERS, GOODS } from './goods';
import type { SiteName } from './sites';
import type { THREADS } from './threads';

/** A demo shipment: what is booked, and how far it has come by the time the demo is made. */
export type Load = Terms & (Undispatched | Refused | Dispatched);

export type DrivenLoad = Terms & Dispatched;

interface Terms {
  by: Person;
  /** The first pickup: on the site's clock, in working days from today; or counted from now. */
  pickup: { day: number; hour: number } | { inHours: number };
  from: [SiteName, ...SiteName[]];
  to: [SiteName, ...SiteName[]];
  /** Cargo lines for a trailer, or one container. */
  goods: (keyof typeof GOODS)[] | keyof typeof CONTAINERS;
  notes?: string;
  /** What the booker corrects once the carrier has accepted. */
  amended?: 'window' | 'weight';
  /** How long after its window the truck reaches the last stop. */
  lateMinutes?: number;
}

interface Undispatched {
  status: 'requested' | 'accepted';
  carrier: Company;
}

interface Refused {
  status: 'rejected' | 'cancelled';
  carrier: Company;
  reason: string;
}

interface Dispatched {
  status: 'assigned' | 'in_transit' | 'delivered';
  driver: Driver;
  fuelLitres?: number;
  issue?: Mishap;
  thread?: keyof typeof THREADS;
  /** Recorded in the proof of the last stop. */
  exception?: DeliveryException;
}

export type DeliveryException = Pick<Proof, 'outcome' | 'remarks'>;

/** The driver reports it on leaving a stop. The dispatcher takes each step that has a note. */
export interface Mishap {
  at: SiteName;
  category: IssueCategory;
  description: string;
  acknowledged?: string;
  resolved?: string;
}

export function carrierOf(load: Load): Company {
  return 'driver' in load ? load.driver.company : load.carrier;
}
