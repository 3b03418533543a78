import type { ReactNode } from 'react';

export function NewBookingButton(): ReactNode {
  return null;
}
