import { isNotNil } from 'es-toolkit';
import type { Phrase } from '../i18n/translations';
import { unreachableWindows } from '../tracking/windows';
import { foldText } from '../values/fold-text';
import { formatsFor } from '../values/formats';
import { looksSwapped } from '../values/typed-position';
import type { ContainerType } from './booking';
import { readQuantity, scheduleOf, type Notation } from './read-booking';
import type { TypedBooking, TypedStop } from './typed-booking';

type Warning = [path: string, warning: Phrase];

/** What most boxes of a type may weigh. Only the plate on its door says what this one may. */
const USUAL_RATING_KG: Partial<Record<string, number>> = {
  '20GP': 30_480,
  '40GP': 32_500,
  '40HC': 30_480,
  '45HC': 30_480,
  reefer: 32_500,
} satisfies Record<ContainerType, number>;

/** Finds values that are valid but probably mistakes, by field path. `typed` may be incomplete. */
export function findBookingWarnings(
  typed: TypedBooking,
  notation: Notation,
  now: string,
): Record<string, Phrase> {
  return Object.fromEntries([
    ...stopWarnings(typed, notation, now),
    ...findStalePositions(typed),
    ...ratingWarnings(typed, notation),
  ]);
}

/** The address was edited after copying, but the position that the driver navigates to was not. */
export function hasStalePosition({
  address,
  position,
  copiedLocation,
}: Pick<TypedStop, 'address' | 'position' | 'copiedLocation'>): boolean {
  return (
    position === copiedLocation?.position && foldText(address) !== foldText(copiedLocation.address)
  );
}

function findStalePositions({ stops }: TypedBooking): Warning[] {
  return stops.flatMap((stop, index): Warning[] =>
    hasStalePosition(stop)
      ? [[`stops.${index}.address`, { key: 'booking.warning.stalePosition' }]]
      : [],
  );
}

function stopWarnings({ stops }: TypedBooking, { language }: Notation, now: string): Warning[] {
  const schedules = stops.map((stop) => scheduleOf(stop, language));
  const route = schedules.filter(isNotNil);
  const missed = unreachableWindows(route);

  return route.flatMap((stop, place) => {
    const path = `stops.${schedules.indexOf(stop)}`;
    const arrival = missed.find(({ index }) => index === place)?.earliestArrival;
    const warnings: Warning[] = [];

    if (looksSwapped(stop)) warnings.push([`${path}.position`, { key: 'places.swapped' }]);
    if (stop.windowTo < now) {
      warnings.push([`${path}.windowTo`, { key: 'booking.warning.past' }]);
    } else if (arrival && stop.windowFrom < stop.windowTo) {
      const values = { arrival: formatsFor(language, stop.timeZone).moment(arrival, now) };
      warnings.push([`${path}.windowTo`, { key: 'booking.warning.unreachable', values }]);
    }
    return warnings;
  });
}

function ratingWarnings({ container }: TypedBooking, notation: Notation): Warning[] {
  if (!container) return [];
  const rating = USUAL_RATING_KG[container.containerType];
  const gross = readQuantity(container.grossKg, 'kg', notation);
  return rating && 'value' in gross && gross.value > rating
    ? [['container.grossKg', { key: 'booking.warning.aboveRating', values: { rating } }]]
    : [];
}
