import type { ReactNode } from 'react';

export function RoadBookingScreen(): ReactNode {
  return null;
}
