import type { Place } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, OfflineBanner } from '../../api';
import { Button, Screen, SearchField, useIsDesk } from '../../ui';
import { useSectionBack } from '../sections/use-section-back';
import { NoPlaces } from './NoPlaces';
import { PlaceList } from './PlaceList';
import { PlaceSheet } from './PlaceSheet';
import { usePlaceSearch } from './use-place-search';

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useSectionBack();
  const isDesk = useIsDesk();
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<{ place?: Place }>();
  const search = usePlaceSearch(typed);
  const add = <Button icon="plus" label={t('places.add')} onPress={() => setEditing({})} />;

  return (
    <Screen
      width="wide"
      scroll={false}
      title={t('common.section.places')}
      onBack={goBack}
      subtitle={t('places.purpose')}
      actions={isDesk && add}
      footer={!isDesk && add}
      pinned={
        <>
          <OfflineBanner />
          <SearchField value={typed} onChangeText={setTyped} placeholder={t('places.search')} />
        </>
      }
    >
      <Loaded query={search}>
        {(places) =>
          places.length === 0 ? (
            <NoPlaces typed={typed} />
          ) : (
            <PlaceList
              places={places}
              onOpen={(place) => setEditing({ place })}
              onEndReached={() =>
                search.hasNextPage && !search.isFetching && void search.fetchNextPage()
              }
            />
          )
        }
      </Loaded>
      {editing && <PlaceSheet place={editing.place} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
