import type { Shipment } from '../shipments/shipment';
import { townOf } from '../shipments/stop';
import { foldText } from '../values/fold-text';

/** Plates, references and names are typed with and without these, so a search ignores them. */
const GAPS = /[\s\-./_%\\,;:#'"()>\u00ad\u200b-\u201f\u2192\u2212]/g;

const searchable = (text: string): string => foldText(text).replace(GAPS, '');

export function searchTextOf(shipment: Shipment): string {
  const { ref, customerRef, shipper, consignee, vehiclePlate, container, stops } = shipment;
  const names = [shipper.name, consignee.name, shipment.ownerName, shipment.carrierName];
  const sites = stops.flatMap((stop) => [stop.siteName, townOf(stop)]);
  const texts = [ref, customerRef, vehiclePlate, container?.containerNo, ...names, ...sites];
  return [...new Set(texts.flatMap((text) => (text ? searchable(text) : [])))].join(' ');
}

/** A shipment matches when its search text holds every one of these. */
export function searchTermsOf(query: string): string[] {
  return query.split(/\s+/).map(searchable).filter(Boolean);
}
