import type { ReactNode } from 'react';

export function AmendScreen(): ReactNode {
  return null;
}
