import type { Shipment } from '@wayload/core';
import type { ReactNode } from 'react';

export function IssueList(_props: { shipment: Shipment }): ReactNode {
  return null;
}
