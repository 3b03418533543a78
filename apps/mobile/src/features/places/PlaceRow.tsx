import type { Place } from '@wayload/core';
import type { ReactElement } from 'react';
import { IconTile, ListRow, useIsDesk } from '../../ui';
import { joinDetails } from '../../ui/join-details';

interface PlaceRowProps {
  place: Place;
  onPress: (place: Place) => void;
  /** Highlights the row and is shown at its end, or on a phone after the address. */
  note?: string;
  id?: string;
}

export function PlaceRow({ place, onPress, note, id }: PlaceRowProps): ReactElement {
  const isDesk = useIsDesk();
  const name = place.siteName ?? place.town;
  return (
    <ListRow
      id={id}
      leading={<IconTile icon="map-pin" tone={note ? 'info' : 'neutral'} />}
      title={name ?? place.address}
      subtitle={joinDetails(name && place.address, !isDesk && note) || undefined}
      value={isDesk ? note : undefined}
      onPress={() => onPress(place)}
    />
  );
}
