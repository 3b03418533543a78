import { omit } from 'es-toolkit';
import type { Language } from '../i18n/translations';
import { typedSiteOf, type TypedSite } from '../places/typed-site';
import { formatContainerNumber } from '../values/container-number';
import { toWallClock } from '../values/local-time';
import { writeNumber } from '../values/typed-number';
import type { Booking, CargoLine, Party, ShipmentType } from './booking';
import type { Shipment } from './shipment';
import type { Stop } from './stop';

type AsText<Fields> = Record<keyof Fields, string>;

export interface TypedStop extends TypedSite {
  kind: Stop['kind'];
  /** As the stop's own clock shows it: "2027-01-11T08:00". */
  windowFrom: string;
  windowTo: string;
  gateRef: string;
  /** The id of the stop that is being amended. */
  origin?: string;
  /** Its instants, since a wall clock has no seconds and shows one autumn hour twice. */
  storedWindow?: Pick<Stop, 'windowFrom' | 'windowTo'>;
  /** The address and position as copied from a shipment or a saved place. */
  copiedLocation?: Pick<TypedSite, 'address' | 'position'>;
}

export interface TypedCargoLine extends AsText<CargoLine> {
  /** Stands for the line that is being amended, which has no id. */
  origin?: string;
}

export type TypedContainer = AsText<NonNullable<Booking['container']>>;

/** A booking as a form or a spreadsheet holds it: text, exactly as it was typed. */
export interface TypedBooking {
  type: ShipmentType;
  carrierWorkspaceId: string;
  customerRef: string;
  shipper: AsText<Party>;
  consignee: AsText<Party>;
  stops: TypedStop[];
  cargo: TypedCargoLine[];
  container: TypedContainer | null;
  notes: string;
}

export function blankStop(kind: Stop['kind']): TypedStop {
  return { kind, ...typedSiteOf(), windowFrom: '', windowTo: '', gateRef: '' };
}

export function blankCargoLine(): TypedCargoLine {
  return { description: '', pieces: '', weightKg: '', pallets: '' };
}

const BLANK_CONTAINER: TypedContainer = {
  containerType: '',
  containerNo: '',
  sealNo: '',
  grossKg: '',
  terminal: '',
  releaseRef: '',
  returnDepot: '',
};

export function blankBooking(type: ShipmentType): TypedBooking {
  return {
    type,
    carrierWorkspaceId: '',
    customerRef: '',
    shipper: typedPartyOf(),
    consignee: typedPartyOf(),
    stops: [blankStop('pickup'), blankStop('delivery')],
    cargo: [blankCargoLine()],
    container: type === 'container' ? { ...BLANK_CONTAINER } : null,
    notes: '',
  };
}

/** The text that `readBooking` reads back as exactly this shipment's terms. */
export function toTypedBooking(shipment: Shipment, language: Language): TypedBooking {
  const { container } = shipment;
  return {
    type: shipment.type,
    carrierWorkspaceId: shipment.carrierWorkspaceId,
    customerRef: shipment.customerRef ?? '',
    shipper: typedPartyOf(shipment.shipper),
    consignee: typedPartyOf(shipment.consignee),
    stops: shipment.stops.map(toTypedStop),
    cargo: typedCargoOf(shipment.cargo, language),
    container: container && {
      ...omit(container, ['shipmentId']),
      containerNo: formatContainerNumber(container.containerNo),
      sealNo: container.sealNo ?? '',
      grossKg: writeNumber(container.grossKg, language),
      releaseRef: container.releaseRef ?? '',
    },
    notes: shipment.notes,
  };
}

function typedPartyOf(party?: Party): AsText<Party> {
  return { name: party?.name ?? '', address: party?.address ?? '', contact: party?.contact ?? '' };
}

function toTypedStop(stop: Stop): TypedStop {
  const { windowFrom, windowTo, timeZone } = stop;
  const site = typedSiteOf(stop);
  return {
    kind: stop.kind,
    ...site,
    copiedLocation: { address: site.address, position: site.position },
    windowFrom: toWallClock(windowFrom, timeZone),
    windowTo: toWallClock(windowTo, timeZone),
    gateRef: stop.gateRef ?? '',
    origin: stop.id,
    storedWindow: { windowFrom, windowTo },
  };
}

function typedCargoOf(cargo: CargoLine[], language: Language): TypedCargoLine[] {
  return cargo.map(({ description, pieces, weightKg, pallets }, index) => {
    const namesakes = cargo.slice(0, index).filter((line) => line.description === description);
    return {
      description,
      pieces: writeNumber(pieces, language),
      weightKg: writeNumber(weightKg, language),
      pallets: pallets === null ? '' : writeNumber(pallets, language),
      origin: `${namesakes.length} ${description}`,
    };
  });
}
