import { partition } from 'es-toolkit';
import { distanceKm, isNullIsland } from '../values/geo';
import { epochMsOf, HOUR_MS, MINUTE_MS, type Instant } from '../values/instant';
import type { Ping } from './ping';

export const PING_REJECTIONS = [
  'outside_trip',
  'zero',
  'off_globe',
  'future',
  'duplicate',
  'impossible_jump',
] as const;

export type PingRejection = (typeof PING_REJECTIONS)[number];

/** What is stored for a trip between one batch and the next. Both are null at first. */
export interface PingMemory {
  /** Where the truck is shown. */
  latest: Ping | null;
  /** A newer ping that was too far from `latest`. The next one shows which of them was wrong. */
  doubted: Ping | null;
}

export interface PingedTrip extends PingMemory {
  startedAt: Instant;
  deliveredAt?: Instant | null;
}

export interface FilteredPings extends PingMemory {
  /** For the trail, oldest first. One from before `latest` may repeat an earlier batch's. */
  kept: Ping[];
  rejected: { ping: Ping; reason: PingRejection }[];
  /** The previous `latest`, if the next two pings contradict it. It is deleted from the trail. */
  retracted: Ping | null;
}

/** What correcting the phone's clock may leave over. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;
/** Above any truck, also one that rides a train. */
const IMPOSSIBLE_SPEED_KMH = 200;
/** A fix from cell masts can be this far out. */
const FIX_ERROR_KM = 2;

/** Sorts a batch, in any order and however late, into the trail and the rejected. */
export function filterPings(pings: readonly Ping[], trip: PingedTrip, now: Instant): FilteredPings {
  const { latest, doubted } = trip;
  const { validPings, rejected } = validatePings(pings, trip, epochMsOf(now));
  const sorted = (doubted ? [doubted, ...validPings] : validPings).sort(
    (a, b) => timeOf(a) - timeOf(b),
  );

  // Both halves are checked outwards from `latest`, the only stored ping that is known here.
  const [older, newer] = partition(sorted, (ping) => !!latest && timeOf(ping) < timeOf(latest));
  const past = removeOutliers(older.reverse(), latest);
  const onward = removeOutliers(newer, latest);
  const kept = [...past.track.reverse(), ...onward.track];

  const keptPings = new Set(kept);
  for (const ping of validPings) {
    if (!keptPings.has(ping)) rejected.push({ ping, reason: 'impossible_jump' });
  }

  const [successor] = onward.track;
  return {
    kept,
    rejected,
    retracted: successor && !isWithinReach(latest, successor) ? latest : null,
    latest: onward.track.at(-1) ?? latest,
    doubted: onward.doubted,
  };
}

/** The checks that need no neighbouring ping. */
function validatePings(pings: readonly Ping[], trip: PingedTrip, now: number) {
  const startedAt = epochMsOf(trip.startedAt);
  const deliveredAt = epochMsOf(trip.deliveredAt ?? Infinity);
  const seen = new Set([trip.latest, trip.doubted].map((ping) => ping && timeOf(ping)));

  function faultOf(ping: Ping, at: number): PingRejection | undefined {
    if (isNullIsland(ping)) return 'zero';
    if (Math.abs(ping.lat) > 90 || Math.abs(ping.lng) > 180) return 'off_globe';
    if (at > now + CLOCK_TOLERANCE_MS) return 'future';
    if (!(at >= startedAt && at <= deliveredAt)) return 'outside_trip';
    return seen.has(at) ? 'duplicate' : undefined;
  }

  const validPings: Ping[] = [];
  const rejected: FilteredPings['rejected'] = [];
  for (const ping of pings) {
    const at = timeOf(ping);
    const reason = faultOf(ping, at);
    if (reason) {
      rejected.push({ ping, reason });
    } else {
      validPings.push(ping);
      seen.add(at);
    }
  }
  return { validPings, rejected };
}

/** Keeps each ping reachable from its predecessor. Two consistent pings override an outlier. */
function removeOutliers(pings: Ping[], from: Ping | null): { track: Ping[]; doubted: Ping | null } {
  const track: Ping[] = [];
  let doubted: Ping | null = null;

  for (const ping of pings) {
    if (isWithinReach(track.at(-1) ?? from, ping)) {
      track.push(ping);
    } else if (doubted && isWithinReach(doubted, ping)) {
      const isLastOutlier = isWithinReach(track.at(-2) ?? from, doubted);
      if (isLastOutlier) track.pop();
      track.push(doubted, ping);
    }
    doubted = track.at(-1) === ping ? null : ping;
  }
  return { track, doubted };
}

function isWithinReach(from: Ping | null, to: Ping): boolean {
  if (!from) return true;
  const hours = Math.abs(timeOf(to) - timeOf(from)) / HOUR_MS;
  return distanceKm(from, to) <= FIX_ERROR_KM + IMPOSSIBLE_SPEED_KMH * hours;
}

function timeOf({ at }: Ping): number {
  return Date.parse(at);
}
