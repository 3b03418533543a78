import type { Place } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../api';
import { ListGroup, SearchField, Sheet, Text, useIsDesk } from '../../ui';
import { NoPlaces } from './NoPlaces';
import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from './use-place-search';

interface PlacePickerProps {
  onPick: (place: Place) => void;
  onClose: () => void;
}

export function PlacePicker({ onPick, onClose }: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = usePlaceSearch(typed);

  return (
    <Sheet visible title={t('places.saved')} onClose={onClose}>
      <SearchField
        value={typed}
        onChangeText={setTyped}
        placeholder={t('places.search')}
        autoFocus={useIsDesk()}
      />
      <Loaded query={search}>
        {(places) =>
          places.length === 0 ? (
            <NoPlaces typed={typed} />
          ) : (
            <ListGroup>
              {places.map((place) => (
                <PlaceRow key={place.id} place={place} onPress={onPick} />
              ))}
            </ListGroup>
          )
        }
      </Loaded>
      {search.hasNextPage && (
        <Text variant="caption" color="secondary" align="center">
          {t('places.more')}
        </Text>
      )}
    </Sheet>
  );
}
