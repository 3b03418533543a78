import type { Shipment } from '@wayload/core';
import type { ReactNode } from 'react';

export function TrackingCard(_props: { shipment: Shipment }): ReactNode {
  return null;
}
