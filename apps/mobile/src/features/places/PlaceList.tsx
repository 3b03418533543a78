import { writePosition, type Place } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Badge, Card, Divider, space, Table, TableRow, Text, useIsDesk, useIsWide } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  places: Place[];
  onOpen: (place: Place) => void;
  onEndReached: () => void;
}

export function PlaceList({ places, onOpen, onEndReached }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const listProps = { data: places, onEndReached, keyboardShouldPersistTaps: 'handled' } as const;
  const suggestionLabel = t('places.suggestion.badge');
  const allColumns = [
    { key: 'site', label: t('places.siteName'), flex: 2.5 },
    { key: 'address', label: t('shipment.term.address'), flex: 3 },
    { key: 'town', label: t('places.town'), flex: 1.3 },
    { key: 'contact', label: t('shipment.term.contact'), flex: 2 },
    { key: 'position', label: t('shipment.term.position'), width: 170 },
  ] as const;
  const columns = allColumns.filter(({ key }) => isWide || (key !== 'town' && key !== 'contact'));

  function renderPosition(place: Place): ReactElement | string {
    if (place.suggestedPosition) return <Badge tone="info" label={suggestionLabel} />;
    return place.approximate ? (
      <Badge tone="warning" label={t('places.pin.badge')} />
    ) : (
      writePosition(place)
    );
  }

  const renderCells = (place: Place) => ({
    site: (
      <Text variant="small" weight="semibold" numberOfLines={2}>
        {place.siteName ?? '–'}
      </Text>
    ),
    address: place.address,
    town: place.town,
    contact: joinDetails(place.contactName, place.contactPhone),
    position: renderPosition(place),
  });

  return useIsDesk() ? (
    <Table columns={columns}>
      <FlatList
        {...listProps}
        renderItem={({ item }) => (
          <TableRow columns={columns} cells={renderCells(item)} onPress={() => onOpen(item)} />
        )}
      />
    </Table>
  ) : (
    <Card padding="none" style={styles.card}>
      <FlatList
        {...listProps}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            onPress={onOpen}
            note={item.suggestedPosition ? suggestionLabel : undefined}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1, marginBottom: space.md } });
