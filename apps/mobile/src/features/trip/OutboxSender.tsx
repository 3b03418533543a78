import type { ReactNode } from 'react';

export function OutboxSender(): ReactNode {
  return null;
}
