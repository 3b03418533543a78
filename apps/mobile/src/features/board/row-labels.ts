import {
  actsAs,
  isUnstarted,
  minutesLate,
  type BoardEntry,
  type Concern,
  type Formats,
  type Member,
  type Translate,
} from '@wayload/core';
import { joinDetails } from '../../ui/join-details';
import type { ListedRow } from './use-frozen-order';

interface LabelContext {
  viewer: Member;
  now: string;
  t: Translate;
  formats: Formats;
}

export function formatEntryRoute({ origin, destination }: BoardEntry): string {
  return `${origin} → ${destination}`;
}

/** Joins the reference with the plate or, before assignment, the container type or weight. */
export function formatCaption(entry: BoardEntry, t: Translate, formats: Formats): string {
  const { ref, vehiclePlate, containerType, weightKg } = entry;
  const load = containerType ? t(`common.containerType.${containerType}`) : formats.kg(weightKg);
  return joinDetails(ref, vehiclePlate ?? load);
}

export function formatConcern(concern: Concern, entry: BoardEntry, context: LabelContext): string {
  const { viewer, now, t, formats } = context;
  const carrier = actsAs(['carrierOffice'], viewer, entry) ? null : entry.partnerName;
  const isRunning = entry.status === 'in_transit';

  switch (concern.kind) {
    case 'to_accept':
      return carrier
        ? t('board.note.waitingFor', { carrier })
        : joinDetails(entry.partnerName ?? t('common.ownFleet'), formats.age(entry.createdAt, now));
    case 'needs_driver':
      if (isRunning) return t(carrier ? 'board.note.awaitsHandover' : 'board.note.driverLeft');
      return t(carrier ? 'board.note.noDriverYet' : 'board.note.needsDriver');
    case 'amended':
      return t(`board.amended.${concern.part}`);
    case 'late':
      if (concern.delay === 'overdue') return t('tracking.overdue');
      return t(isRunning ? 'tracking.late' : 'board.note.pickupOverdue', {
        duration: formats.duration(isRunning ? concern.delay : roundDuration(concern.delay)),
      });
    case 'issue':
      return concern.count > 1
        ? t('board.note.issues', { count: concern.count })
        : t(`board.issue.${concern.category}`);
    case 'silent':
      return entry.position
        ? t('tracking.lastSeen', { age: formats.age(entry.position.at, now) })
        : t('tracking.noPosition');
  }
}

/** Returns the secondary line of `row`: the time until pickup, "On time", or null. */
export function formatScheduleNote(
  row: ListedRow,
  { now, t, formats }: LabelContext,
): string | null {
  if (row.isRemoved) return t('board.note.gone');
  if (row.status === 'in_transit') return row.concerns.length > 0 ? null : t('tracking.onTime');
  if (!isUnstarted(row) || minutesLate(now, row.pickupTo) > 0) return null;

  const minutes = minutesLate(row.pickupFrom, now);
  return minutes > 0
    ? t('board.note.pickupIn', { duration: formats.duration(roundDuration(minutes)) })
    : t('board.note.pickupDue');
}

/** Rounds `minutes` down to whole hours from 120 minutes on. */
function roundDuration(minutes: number): number {
  return minutes < 120 ? minutes : minutes - (minutes % 60);
}
