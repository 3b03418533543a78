import type { ReactNode } from 'react';

export function DeletionGuideScreen(): ReactNode {
  return null;
}
