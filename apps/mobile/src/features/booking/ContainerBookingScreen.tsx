import type { ReactNode } from 'react';

export function ContainerBookingScreen(): ReactNode {
  return null;
}
