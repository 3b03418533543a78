import type { Place } from '@wayload/core';
import type { ReactElement } from 'react';
import { IconTile, ListRow } from '../../ui';

interface PlaceRowProps {
  place: Place;
  onPress: (place: Place) => void;
  /** Highlights the row and is shown at its end. */
  note?: string;
  id?: string;
}

export function PlaceRow({ place, onPress, note, id }: PlaceRowProps): ReactElement {
  const name = place.siteName ?? place.town;
  return (
    <ListRow
      id={id}
      leading={<IconTile icon="map-pin" tone={note ? 'info' : 'neutral'} />}
      title={name ?? place.address}
      subtitle={name ? place.address : undefined}
      value={note}
      onPress={() => onPress(place)}
    />
  );
}
