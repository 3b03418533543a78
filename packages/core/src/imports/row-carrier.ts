import { once } from 'es-toolkit';
import type { Member } from '../accounts/user';
import { LANGUAGES, translatorFor } from '../i18n/translations';
import { mayBookWith } from '../shipments/permissions';
import { foldText } from '../values/fold-text';
import type { Reading } from '../values/reading';

export interface NamedCarrier {
  id: string;
  name: string;
}

/** Keyed by the folded name. */
export type CarriersByName = ReadonlyMap<string, NamedCarrier[]>;

export function groupCarriersByName(carriers: readonly NamedCarrier[]): CarriersByName {
  const carriersByName = new Map<string, NamedCarrier[]>();
  for (const carrier of carriers) {
    const name = foldText(carrier.name);
    carriersByName.set(name, [...(carriersByName.get(name) ?? []), carrier]);
  }
  return carriersByName;
}

const ownFleetNames = once(() =>
  LANGUAGES.map((language) => foldText(translatorFor(language)('common.ownFleet'))),
);

/** The id of the one company of that name, among the viewer's own and its active partners. */
export function readCarrier(
  name: string,
  carriers: CarriersByName,
  viewer: Member,
): Reading<string> {
  const folded = foldText(name);
  const [carrier, namesake] = ownFleetNames().includes(folded)
    ? [{ id: viewer.workspaceId }]
    : (carriers.get(folded) ?? []);

  if (!carrier) return { flaw: { key: 'importing.flaw.unknownCarrier', values: { name } } };
  if (namesake) return { flaw: { key: 'importing.flaw.severalCarriers', values: { name } } };
  return mayBookWith(viewer, carrier.id)
    ? { value: carrier.id }
    : { flaw: { key: 'booking.carrier.dispatchers' } };
}
