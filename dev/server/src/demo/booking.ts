import {
  addDays,
  DAY_MS,
  HOUR_MS,
  parseLocalTime,
  isoOf,
  localDayOf,
  MINUTE_MS,
  type BookingInput,
} from '@wayload/core';
import { invariant } from 'es-toolkit';
import { CONTAINERS, GOODS } from './goods';
import type { Load } from './load';
import { drivingMs } from './roads';
import { SITES, type SiteName } from './sites';

export const TIME_ON_SITE_MS = 38 * MINUTE_MS;

const SITE_ZONE = 'Europe/Berlin';
const WEEKEND = [6, 0];
const WINDOW_MS = 3 * HOUR_MS;
const [FIRST_SLOT_HOUR, LAST_SLOT_HOUR] = [6, 17];

function onSiteClock(reference: number, days: number, hour: number): number {
  const day = addDays(localDayOf(reference, SITE_ZONE), days);
  const reading = parseLocalTime(`${day}T${String(hour).padStart(2, '0')}:00`, SITE_ZONE);
  invariant('value' in reading, 'Clocks change outside working hours');
  return Date.parse(reading.value);
}

function calendarDays(now: number, workingDays: number): number {
  const today = localDayOf(now, SITE_ZONE);
  let days = 0;
  for (let left = Math.abs(workingDays); left > 0;) {
    days += Math.sign(workingDays);
    if (!WEEKEND.includes(new Date(addDays(today, days)).getUTCDay())) left--;
  }
  return days;
}

export function pickupTimeOf({ pickup }: Load, now: number): number {
  return 'day' in pickup
    ? onSiteClock(now, calendarDays(now, pickup.day), pickup.hour)
    : now + pickup.inHours * HOUR_MS;
}

/** The first full hour from then on at which a site takes trucks. */
function nextSlot(earliest: number): number {
  if (earliest > onSiteClock(earliest, 0, LAST_SLOT_HOUR))
    return onSiteClock(earliest, 1, FIRST_SLOT_HOUR);
  return Math.max(
    Math.ceil(earliest / HOUR_MS) * HOUR_MS,
    onSiteClock(earliest, 0, FIRST_SLOT_HOUR),
  );
}

/** A window that is open already, so that a truck on the road now has nothing to wait for. */
function openSlot(arrival: number): number {
  return Math.floor((arrival - 40 * MINUTE_MS) / HOUR_MS) * HOUR_MS;
}

function stopsOf(load: Load, pickupAt: number): BookingInput['stops'] {
  const sites = [...load.from, ...load.to].map((name) => SITES[name]);
  let readyAt = pickupAt;

  return sites.map((site, index) => {
    const arrival = readyAt + drivingMs(sites[index - 1] ?? site, site);
    const missedByMs =
      site === sites.at(-1) && load.lateMinutes
        ? WINDOW_MS - HOUR_MS + load.lateMinutes * MINUTE_MS
        : 0;
    const opensAt = 'day' in load.pickup ? nextSlot(arrival) : openSlot(arrival - missedByMs);
    readyAt = Math.max(arrival, opensAt) + TIME_ON_SITE_MS;
    return {
      ...site,
      kind: index < load.from.length ? 'pickup' : 'delivery',
      windowFrom: isoOf(opensAt),
      windowTo: isoOf(opensAt + WINDOW_MS),
      gateRef: `Dock ${1 + ((opensAt / HOUR_MS) % 14)}`,
    };
  });
}

function partyAt(name: SiteName): BookingInput['shipper'] {
  const { siteName, address, contactName } = SITES[name];
  return { name: siteName, address, contact: contactName };
}

export function bookingOf(load: Load, pickupAt: number, carrierWorkspaceId: string): BookingInput {
  const { by, goods, to, notes } = load;
  return {
    carrierWorkspaceId,
    customerRef: `ORD-${Math.floor(pickupAt / HOUR_MS + SITES[to[0]].lng * 1000)}`,
    shipper:
      by.company.kind === 'shipper'
        ? { name: by.company.name, address: by.company.address }
        : partyAt(load.from[0]),
    consignee: partyAt(to.at(-1) ?? to[0]),
    stops: stopsOf(load, pickupAt),
    notes,
    ...(Array.isArray(goods)
      ? { type: 'road', cargo: goods.map((name) => GOODS[name]) }
      : { type: 'container', cargo: [GOODS[goods]], container: CONTAINERS[goods] }),
  };
}

/** The booking as it was first made, with the mistake that its amendment corrects. */
export function beforeAmendment(booking: BookingInput, { amended }: Load): BookingInput {
  const first = structuredClone(booking);
  const [line, stop] = [first.cargo[0], first.stops.at(-1)];
  if (amended === 'weight' && line) line.weightKg -= 1200;
  if (amended === 'window' && stop) {
    stop.windowFrom = isoOf(Date.parse(stop.windowFrom) + DAY_MS);
    stop.windowTo = isoOf(Date.parse(stop.windowTo) + DAY_MS);
  }
  return first;
}
