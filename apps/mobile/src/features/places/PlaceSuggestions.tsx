import type { Place } from '@wayload/core';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui';
import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from './use-place-search';

const MOST_SUGGESTED = 3;

export function PlaceSuggestions({
  typed,
  onPick,
}: {
  typed: string;
  onPick: (place: Place) => void;
}): ReactNode {
  const { data: places = [] } = usePlaceSearch(typed);
  if (places.length === 0) return null;
  return (
    <ListGroup>
      {places.slice(0, MOST_SUGGESTED).map((place) => (
        <PlaceRow key={place.id} place={place} onPress={onPick} />
      ))}
    </ListGroup>
  );
}
