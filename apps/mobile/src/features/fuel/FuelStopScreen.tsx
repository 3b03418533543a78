import type { ReactNode } from 'react';

export function FuelStopScreen(): ReactNode {
  return null;
}
