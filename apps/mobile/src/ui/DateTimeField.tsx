import type { ReactElement } from 'react';
import type { DateFieldProps } from './wall-clock';
import { WallClockField } from './WallClockField';

export function DateTimeField(props: DateFieldProps): ReactElement {
  return <WallClockField {...props} mode="datetime" />;
}
