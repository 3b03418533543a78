import {
  townOf,
  type Amendment,
  type Formats,
  type Shipment,
  type Stop,
  type Translate,
} from '@wayload/core';
import { timeZoneAt } from '@wayload/core/booking';
import { cloneDeep, takeRightWhile, uniqBy } from 'es-toolkit';
import set from 'es-toolkit/compat/set';
import { joinDetails } from '../../ui/join-details';
import { containerFacts, quantityOf } from './cargo-words';

interface Wording {
  t: Translate;
  formats: Formats;
  now: string;
}

/** One of a booking's terms as people read it: a window is one term, not two instants. */
interface Term {
  key: string;
  label: string;
  words: string | null;
}

export interface WordedChange {
  key: string;
  label: string;
  from: string | null;
  to: string | null;
}

export function changesInWords(
  amendment: Amendment,
  shipment: Shipment,
  wording: Wording,
): WordedChange[] {
  const later = takeRightWhile(shipment.amendments, ({ id }) => id !== amendment.id);
  const amended = later.reduceRight(undo, shipment);
  const before = termsOf(undo(amended, amendment), wording);
  const after = termsOf(amended, wording);

  return (
    uniqBy([...after, ...before], ({ key }) => key)
      .map(({ key, label }) => ({
        key,
        label,
        from: wordsFor(key, before),
        to: wordsFor(key, after),
      }))
      // A release reference that is withheld reads the same on both sides.
      .filter(({ key, from, to }) => from !== to || key in amendment.changes)
  );
}

function wordsFor(key: string, terms: Term[]): string | null {
  return terms.find((term) => term.key === key)?.words || null;
}

/** Backwards, since a stop's path counts along the route as it was after the amendment. */
function undo(shipment: Shipment, { changes }: Amendment): Shipment {
  const earlier = cloneDeep({ ...shipment, amendments: [], timeline: [] });
  for (const [path, { from }] of Object.entries(changes).reverse())
    set(earlier, path, cloneDeep(from));
  return earlier;
}

function termsOf(shipment: Shipment, wording: Wording): Term[] {
  const { t, formats } = wording;
  const { stops, cargo, container } = shipment;
  return [
    { key: 'stops', label: t('shipment.term.route'), words: stops.map(townOf).join(' → ') },
    ...stops.flatMap((stop) => termsOfStop(stop, wording)),
    ...cargo.map((line, index) => ({
      key: `cargo.${index}`,
      label: t('shipment.term.cargoLine', { number: index + 1 }),
      words: joinDetails(line.description, quantityOf(line, t, formats), formats.kg(line.weightKg)),
    })),
    ...(container ? containerFacts(container, t, formats) : []).map(([field, words]) => ({
      key: `container.${field}`,
      label: t(`shipment.term.${field}`),
      words,
    })),
    ...(['shipper', 'consignee'] as const).map((key) => {
      const { name, address, contact } = shipment[key];
      return { key, label: t(`shipment.term.${key}`), words: joinDetails(name, address, contact) };
    }),
    ...(['customerRef', 'notes'] as const).map((key) => ({
      key,
      label: t(`shipment.term.${key}`),
      words: shipment[key],
    })),
  ];
}

function termsOfStop(stop: Stop, { t, formats, now }: Wording): Term[] {
  const kind = t(`common.stopKind.${stop.kind}`);
  const terms = [
    ['kind', kind],
    ['address', joinDetails(stop.siteName, stop.address)],
    [
      'position',
      joinDetails(`${stop.lat}, ${stop.lng}`, stop.approximate && t('shipment.approximate')),
    ],
    // The stop may since have moved to another zone.
    ['window', formats.window({ ...stop, timeZone: timeZoneAt(stop) }, now)],
    ['contact', joinDetails(stop.contactName, stop.contactPhone)],
    ['gateRef', stop.gateRef],
  ] as const;
  return terms.map(([term, words]) => ({
    key: `${stop.id}.${term}`,
    label: joinDetails(`${kind} ${townOf(stop)}`, t(`shipment.term.${term}`)),
    words,
  }));
}
