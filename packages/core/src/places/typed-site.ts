import type { Language } from '../i18n/translations';
import type { Site } from '../shipments/booking';
import { readFields, type FieldsReading, type Take } from '../shipments/read-fields';
import { readPosition, writePosition } from '../values/typed-position';
import { placeTermsSchema } from './place';

/** A site as a form or a spreadsheet holds it. */
export interface TypedSite {
  siteName: string;
  address: string;
  town: string;
  /** Coordinates or a map link. */
  position: string;
  approximate: boolean;
  contactName: string;
  contactPhone: string;
}

/** Blank without a site. */
export function typedSiteOf(site?: Site): TypedSite {
  return {
    siteName: site?.siteName ?? '',
    address: site?.address ?? '',
    town: site?.town ?? '',
    position: site ? writePosition(site) : '',
    approximate: site?.approximate ?? false,
    contactName: site?.contactName ?? '',
    contactPhone: site?.contactPhone ?? '',
  };
}

export function readSite(typed: TypedSite, language: Language): FieldsReading<Site> {
  return readFields(placeTermsSchema, (take: Take) => ({
    ...typed,
    ...take('position', readPosition(typed.position, language)),
  }));
}
