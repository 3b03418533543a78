import type { ReactElement } from 'react';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';

interface StopMarkerProps {
  kind: 'pickup' | 'delivery';
  number: number;
  /** Shows a tick in place of the number. */
  done?: boolean;
}

export function StopMarker({ kind, number, done }: StopMarkerProps): ReactElement {
  return (
    <Disc size={26} color={usePalette().markers[kind]}>
      {done ? (
        <Icon name="check" size={15} color="onAccent" />
      ) : (
        <Text variant="badge" weight="bold" color="onAccent" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </Disc>
  );
}
