import { typedSiteOf, type Place, type TypedBooking, type TypedSite } from '@wayload/core';
import type { UseFormSetValue } from 'react-hook-form';

export function copyPlaceToStop(
  setValue: UseFormSetValue<TypedBooking>,
  place: Place,
  stopIndex: number,
): void {
  const site = typedSiteOf(place);
  for (const key of Object.keys(site) as (keyof TypedSite)[]) {
    setValue(`stops.${stopIndex}.${key}`, site[key]);
  }
  setValue(`stops.${stopIndex}.copiedLocation`, { address: site.address, position: site.position });
}
