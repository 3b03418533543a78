import type { Place } from '@wayload/core';
import type { ReactElement } from 'react';
import { IconTile, ListRow } from '../../ui';

interface PlaceRowProps {
  place: Place;
  onPress: (place: Place) => void;
  /** Highlights the row and is shown at its end. */
  note?: string;
}

export function PlaceRow({ place, onPress, note }: PlaceRowProps): ReactElement {
  const name = place.siteName ?? place.town;
  return (
    <ListRow
      leading={<IconTile icon="map-pin" tone={note ? 'info' : 'neutral'} />}
      title={name ?? place.address}
      subtitle={name ? place.address : undefined}
      value={note}
      onPress={() => onPress(place)}
    />
  );
}
