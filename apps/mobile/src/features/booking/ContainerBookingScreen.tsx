import type { ReactElement } from 'react';
import { NewBooking } from './NewBooking';

export function ContainerBookingScreen({ route }: ScreenOf<'ContainerBooking'>): ReactElement {
  const copyOf = route.params?.copyOf;
  return <NewBooking key={copyOf} type="container" copyOf={copyOf} />;
}
