import type { ReactElement } from 'react';
import { NewBooking } from './NewBooking';

export function RoadBookingScreen({ route }: ScreenOf<'RoadBooking'>): ReactElement {
  const copyOf = route.params?.copyOf;
  return <NewBooking key={copyOf} type="road" copyOf={copyOf} />;
}
