import type { ReactNode } from 'react';

export function AssignDriverScreen(): ReactNode {
  return null;
}
