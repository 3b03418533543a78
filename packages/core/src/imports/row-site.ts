import { pickBy } from 'es-toolkit';
import { typedSiteOf, type TypedSite } from '../places/typed-site';
import type { Site } from '../shipments/booking';
import type { Stop } from '../shipments/stop';
import { foldText } from '../values/fold-text';
import type { LoadRow, Objection } from './load-rows';

export type PlacesByName = ReadonlyMap<string, Site[]>;

/** A place without a name goes by its address. */
export function placesByName(places: readonly Site[]): PlacesByName {
  const byName = new Map<string, Site[]>();
  for (const place of places) {
    const name = foldText(place.siteName ?? place.address);
    byName.set(name, [...(byName.get(name) ?? []), place]);
  }
  return byName;
}

/** The folded name under which a row's stop would be saved. */
export function placeNameIn({ cells }: LoadRow, kind: Stop['kind']): string {
  return foldText(cells[`${kind}.siteName`] ?? cells[`${kind}.address`] ?? '');
}

/** A stop with coordinates is as the row states it. Any other has to be a saved place. */
export function siteIn(
  row: LoadRow,
  kind: Stop['kind'],
  places: PlacesByName,
  object: Objection,
): TypedSite {
  const stated = statedSiteIn(row, kind);
  if (stated.position) return stated;

  const [place, ...others] = narrowed(places.get(placeNameIn(row, kind)) ?? [], stated);
  if (place && others.length === 0) {
    const { contactName, contactPhone } = stated;
    return { ...typedSiteOf(place), ...pickBy({ contactName, contactPhone }, Boolean) };
  }

  const name = stated.siteName || stated.address;
  const flaw = place ? 'importing.flaw.severalPlaces' : 'importing.flaw.unknownPlace';
  object(
    row,
    stated.siteName || !name ? `${kind}.siteName` : `${kind}.address`,
    name ? { key: flaw, values: { name } } : { key: 'importing.flaw.noPlace' },
  );
  return stated;
}

export function statedSiteIn({ cells }: LoadRow, kind: Stop['kind']): TypedSite {
  const angles = [cells[`${kind}.lat`], cells[`${kind}.lng`]];
  return {
    siteName: cells[`${kind}.siteName`] ?? '',
    address: cells[`${kind}.address`] ?? '',
    town: cells[`${kind}.town`] ?? '',
    position: cells[`${kind}.position`] ?? (angles.some(Boolean) ? angles.join('; ') : ''),
    approximate: false,
    contactName: cells[`${kind}.contactName`] ?? '',
    contactPhone: cells[`${kind}.contactPhone`] ?? '',
  };
}

/** A chain's branches share a name, so an address or town beside it has to agree as well. */
function narrowed(namesakes: Site[], { siteName, address, town }: TypedSite): Site[] {
  const agrees = (stated: string, saved: string | null): boolean =>
    !stated || !saved || foldText(stated) === foldText(saved);
  return namesakes.filter(
    (place) => agrees(town, place.town) && (!siteName || agrees(address, place.address)),
  );
}
