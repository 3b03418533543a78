import type { Shipment } from '@wayload/core';
import type { ReactNode } from 'react';

export function FollowButton(_props: { shipment: Shipment }): ReactNode {
  return null;
}
