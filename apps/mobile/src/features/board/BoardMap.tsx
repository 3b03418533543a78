import { hasConcern, type BoardRow } from '@wayload/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, radius, space } from '../../ui';
import { FreightMap, type MapTruck, type TruckTone } from '../../ui/map';
import { SelectedSummary } from './SelectedSummary';
import { useSelectedTrip } from './use-selected-trip';

interface BoardMapProps {
  rows: BoardRow[];
  now: string;
  selectedId: string | undefined;
  onTruckPress: (id: string) => void;
  onDeselect: () => void;
}

export function BoardMap(props: BoardMapProps): ReactElement {
  const { rows, now, selectedId, onTruckPress, onDeselect } = props;
  const { t } = useTranslation();
  const trucks = useMemo(() => rows.flatMap(toMapTrucks), [rows]);
  const selected = rows.find(({ id }) => id === selectedId);
  const { shipment, route } = useSelectedTrip(selected?.id);

  return (
    <Card grow padding="none" gap="none" style={styles.card}>
      <FreightMap
        {...route}
        trucks={trucks}
        selectedTruckId={selected?.id}
        onTruckPress={onTruckPress}
        label={t('board.map')}
        style={styles.map}
      />
      {selected && (
        <SelectedSummary row={selected} shipment={shipment} now={now} onClose={onDeselect} />
      )}
    </Card>
  );
}

function toMapTrucks(row: BoardRow): MapTruck[] {
  const { id, position } = row;
  return position ? [{ id, lat: position.lat, lng: position.lng, tone: getTruckTone(row) }] : [];
}

function getTruckTone(row: BoardRow): TruckTone {
  if (hasConcern(row, 'silent')) return 'silent';
  return row.concerns.length > 0 ? 'late' : 'moving';
}

const styles = StyleSheet.create({
  card: { marginBottom: space.lg, borderRadius: radius.xl },
  map: { flex: 1 },
});
