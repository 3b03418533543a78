import * as z from 'zod';
import { onRealPosition, siteSchema, type Site } from '../shipments/booking';
import { foldText } from '../values/fold-text';

export const placeTermsSchema = siteSchema.check(onRealPosition);

export const placeSchema = siteSchema.extend({
  id: z.guid(),
  /** Where a driver really stood on arriving at this place's approximate pin. */
  suggestedPosition: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

export type Place = z.output<typeof placeSchema>;

/** Two stops are one place if their name and address agree, however they are spelt. */
export function placeIdentityOf({ siteName, address }: Pick<Site, 'siteName' | 'address'>): string {
  return `${foldText(siteName ?? '')}\n${foldText(address)}`;
}

export function placeSearchTextOf({ siteName, address, town, contactName }: Site): string {
  return foldText([siteName, address, town, contactName].join(' '));
}
