import { formatRoute } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button, Card, Divider, IconButton, ListRow, Row, space, Stack, Text } from '../../ui';
import { CardHeading } from '../home/CardHeading';
import { DutyBadge } from './DutyBadge';
import { useVehicleWords } from './use-vehicle-words';
import type { VehicleListProps } from './vehicle-list';

export function VehicleCards({
  vehicles,
  onEdit,
  onOpenTracker,
  onOpenTrip,
}: VehicleListProps): ReactElement {
  const { t } = useTranslation();
  const { trailerOf, trackerOf, timingOf } = useVehicleWords();

  return (
    <FlatList
      data={vehicles}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item: vehicle, item: { plate, duty } }) => (
        <Card padding="none" gap="none">
          <Stack gap="xxs" padding="lg">
            <CardHeading badge={<DutyBadge duty={duty} />}>
              <Text variant="subtitle">{plate}</Text>
            </CardHeading>
            <Text variant="caption" color="secondary">
              {trailerOf(vehicle)}
            </Text>
          </Stack>
          <Divider />
          {duty && (
            <>
              <ListRow
                title={formatRoute(duty.digest)}
                subtitle={timingOf(duty)}
                onPress={() => onOpenTrip(duty)}
              />
              <Divider />
            </>
          )}
          <Row style={styles.actions}>
            <Button
              variant="link"
              icon="radio"
              label={trackerOf(vehicle)}
              aria-label={`${trackerOf(vehicle)}, ${plate}`}
              onPress={() => onOpenTracker(vehicle)}
            />
            <IconButton
              variant="plain"
              icon="edit-2"
              label={t('fleet.editPlate', { plate })}
              onPress={() => onEdit(vehicle)}
            />
          </Row>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingBottom: space.md },
  actions: { justifyContent: 'space-between', paddingHorizontal: space.sm },
});
