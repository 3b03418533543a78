import { formatRoute, type FleetVehicle } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button, IconButton, IconTile, Row, Stack, Table, TableRow, Text } from '../../ui';
import { DutyBadge } from './DutyBadge';
import { useVehicleWords } from './use-vehicle-words';
import type { VehicleListProps } from './vehicle-list';

export function VehicleTable({
  vehicles,
  onEdit,
  onOpenTracker,
  onOpenTrip,
}: VehicleListProps): ReactElement {
  const { t } = useTranslation();
  const { trailerOf, trackerOf, timingOf } = useVehicleWords();
  const columns = [
    { key: 'vehicle', label: t('fleet.vehicle'), flex: 2 },
    { key: 'status', label: t('fleet.status'), width: 140 },
    { key: 'trip', label: t('fleet.trip'), flex: 3 },
    { key: 'tracker', label: t('fleet.tracker.title'), width: 210, interactive: true },
    { key: 'edit', label: '', width: 60, interactive: true },
  ] as const;

  function rowOf(vehicle: FleetVehicle): ReactElement {
    const { plate, duty } = vehicle;
    const cells = {
      vehicle: (
        <Row gap="md">
          <IconTile icon="truck" />
          <Stack grow>
            <Captioned title={plate} caption={trailerOf(vehicle)} />
          </Stack>
        </Row>
      ),
      status: <DutyBadge duty={duty} />,
      trip: duty ? <Captioned title={formatRoute(duty.digest)} caption={timingOf(duty)} /> : '–',
      tracker: (
        <Button
          variant={vehicle.tracker ? 'soft' : 'dashed'}
          size="small"
          icon="radio"
          label={trackerOf(vehicle)}
          aria-label={`${trackerOf(vehicle)}, ${plate}`}
          onPress={() => onOpenTracker(vehicle)}
        />
      ),
      edit: (
        <IconButton
          variant="plain"
          icon="edit-2"
          label={t('fleet.editPlate', { plate })}
          onPress={() => onEdit(vehicle)}
        />
      ),
    };
    return (
      <TableRow
        columns={columns}
        cells={cells}
        onPress={duty ? () => onOpenTrip(duty) : undefined}
      />
    );
  }

  return (
    <Table columns={columns}>
      <FlatList
        data={vehicles}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => rowOf(item)}
      />
    </Table>
  );
}

function Captioned({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <Stack gap="xxs">
      <Text variant="small" weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {caption}
      </Text>
    </Stack>
  );
}
