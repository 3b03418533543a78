import type { ReactNode } from 'react';

export function PlacesScreen(): ReactNode {
  return null;
}
