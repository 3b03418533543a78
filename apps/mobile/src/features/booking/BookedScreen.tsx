import type { ReactNode } from 'react';

export function BookedScreen(): ReactNode {
  return null;
}
