import {
  formatContainerNumber,
  type Digest,
  type Member,
  type ShipmentSummary,
  type Translate,
} from '@wayload/core';

/** Replaces the spaces in `text` with no-break spaces. */
export function preventWrap(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** The company on the other side from the reader's. */
export function partnerOn(shipment: ShipmentSummary, reader: Member, t: Translate): string {
  if (shipment.ownerWorkspaceId === shipment.carrierWorkspaceId) return t('common.ownFleet');
  return shipment.ownerWorkspaceId === reader.workspaceId
    ? shipment.carrierName
    : shipment.ownerName;
}

export function containerOf({ container }: Digest, t: Translate): string | null {
  if (!container) return null;
  const unbroken = formatContainerNumber(container.containerNo).replaceAll(' ', '\u00a0');
  return `${t(`common.containerType.${container.containerType}`)}\u00a0${unbroken}`;
}

export function extraStopsOf({ stopCount }: Digest, t: Translate): string | null {
  return stopCount > 2 ? t('home.stops', { count: stopCount }) : null;
}
