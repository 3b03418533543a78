import {
  foldText,
  formatsFor,
  getTrailerPlate,
  getPersonName,
  shownStatusOf,
  summaryOf,
  townOf,
  translatorFor,
  type Language,
  type Party,
  type Shipment,
} from '@wayload/core';
import { invariant } from 'es-toolkit';
import type { Box, Form, Line, Row } from './form';
import { goodsOf } from './goods';
import { findingAt, buildPlaceBox, signatureAt, buildStopList } from './stops';
import { numbered, type Wording } from './wording';

export interface CompanyAddresses {
  ownerAddress: string | null;
  carrierAddress: string | null;
}

type Consignment = Shipment & CompanyAddresses;

const BLANK: Box = { lines: [] };

/** Builds the CMR form's 24 boxes. A box without booking data stays blank. */
export function buildCmrForm(
  consignment: Consignment,
  { language, now }: { language: Language; now: string },
): Form {
  const t = translatorFor(language);
  const wording: Wording = { t, formatsAt: ({ timeZone }) => formatsFor(language, timeZone) };
  const box = numbered(t);
  const { stops, notes } = consignment;
  const [first, last] = [stops[0], stops.at(-1)];
  invariant(first && last, 'A shipment has at least two stops');

  const formats = wording.formatsAt(first);
  const hasStopsBetween = stops.length > 2;
  const seeList = hasStopsBetween && t('consignmentNote.seeStopList', { stops: stops.length });
  const opening: Row[] = [
    [
      box(1, senderOf(consignment, wording)),
      { lead: 'CMR', lines: [t('consignmentNote.statement')] },
    ],
    [box(2, partyOf(consignment.consignee)), box(16, buildCarrierBox(consignment, wording))],
    [box(3, buildPlaceBox(last, wording, seeList)), box(17, BLANK)],
    [box(4, buildPlaceBox(first, wording)), box(5, BLANK)],
  ];
  const closing: Row[] = [
    [box(13, { lines: notes.split('\n') })],
    [box(18, { lines: observationsOf(consignment, wording) })],
    [box(14, BLANK), box(15, BLANK), box(19, BLANK), box(20, BLANK)],
    [box(21, { lines: [`${townOf(first)}, ${formats.day(first.doneAt ?? now)}`] })],
    [
      box(22, signatureAt(first, wording)),
      box(23, { lines: [consignment.carrierName], signature: null }),
      box(24, signatureAt(last, wording)),
    ],
  ];

  return {
    language,
    title: t('consignmentNote.title'),
    reference: consignment.ref,
    status: t(`common.status.${shownStatusOf(summaryOf(consignment))}`),
    parts: [
      { rows: opening },
      goodsOf(consignment, t, formats),
      { rows: closing },
      ...(hasStopsBetween ? [buildStopList(stops, wording)] : []),
    ],
    footer: (page, pages) => t('consignmentNote.footer', { page, pages }),
  };
}

function partyOf({ name, address, contact }: Party, ...more: Line[]): Box {
  return { lead: name, lines: [address, contact, ...more] };
}

/** A forwarder books for others, so its address stands in for the sender's only if it is the sender. */
function senderOf(
  { shipper, ownerName, ownerAddress, customerRef }: Consignment,
  { t }: Wording,
): Box {
  const reference = customerRef && `${t('shipment.term.customerRef')}: ${customerRef}`;
  if (foldText(shipper.name) === foldText(ownerName)) {
    return partyOf({ ...shipper, address: shipper.address ?? ownerAddress }, reference);
  }
  const name = ownerAddress ? `${ownerName}, ${ownerAddress}` : ownerName;
  return partyOf(shipper, t('consignmentNote.bookedBy', { name }), reference);
}

function buildCarrierBox(consignment: Consignment, { t }: Wording): Box {
  const { carrierName, carrierAddress, vehiclePlate: plate, driverId } = consignment;
  const trailerPlate = getTrailerPlate(consignment);
  return {
    lead: carrierName,
    lines: [
      carrierAddress,
      plate && t('consignmentNote.vehicle', { plate }),
      trailerPlate && t('consignmentNote.trailer', { plate: trailerPlate }),
      driverId && t('consignmentNote.driver', { name: getPersonName(consignment, driverId, t) }),
    ],
  };
}

function observationsOf(shipment: Shipment, wording: Wording): Line[] {
  const reason = shipment.timeline.find((entry) => entry.reason)?.reason;
  const ending = wording.t(`common.status.${shownStatusOf(summaryOf(shipment))}`);
  return [
    ...shipment.stops.map((stop) => findingAt(stop, wording)),
    reason && `${ending}: ${reason}`,
  ];
}
