import { useNavigation } from '@react-navigation/native';
import { searchFleet, type FleetVehicle } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, OfflineBanner } from '../../api';
import { Button, EmptyState, Screen, SearchField, useIsDesk, useIsWide } from '../../ui';
import { useSectionBack } from '../sections/use-section-back';
import { TrackerSheet } from './TrackerSheet';
import { useFleet } from './use-fleet';
import { VehicleCards } from './VehicleCards';
import { VehicleSheet } from './VehicleSheet';
import { VehicleTable } from './VehicleTable';

export function FleetScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useSectionBack();
  const { navigate } = useNavigation();
  const isDesk = useIsDesk();
  const fleet = useFleet();
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<{ vehicle?: FleetVehicle }>();
  const [trackedId, setTrackedId] = useState<string>();

  const tracked = fleet.data?.find(({ id }) => id === trackedId);
  const add = <Button icon="plus" label={t('fleet.add')} onPress={() => setEditing({})} />;
  const List = useIsWide() ? VehicleTable : VehicleCards;

  function listOf(vehicles: FleetVehicle[]): ReactElement {
    if (vehicles.length === 0) {
      return <EmptyState icon="truck" title={t('fleet.none')} message={t('fleet.noneHint')} />;
    }
    const found = searchFleet(vehicles, typed);
    return found.length === 0 ? (
      <EmptyState icon="search" title={t('fleet.noMatch')} message={t('fleet.noMatchHint')} />
    ) : (
      <List
        vehicles={sortBy(found, ['plate'])}
        onEdit={(vehicle) => setEditing({ vehicle })}
        onOpenTracker={({ id }) => setTrackedId(id)}
        onOpenTrip={({ id }) => navigate('Shipment', { id })}
      />
    );
  }

  return (
    <Screen
      width="wide"
      scroll={false}
      title={t('common.section.fleet')}
      onBack={goBack}
      subtitle={t('fleet.purpose')}
      actions={isDesk && add}
      footer={!isDesk && add}
      pinned={
        <>
          <OfflineBanner />
          <SearchField value={typed} onChangeText={setTyped} placeholder={t('fleet.search')} />
        </>
      }
    >
      <Loaded query={fleet}>{listOf}</Loaded>
      {editing && <VehicleSheet vehicle={editing.vehicle} onClose={() => setEditing(undefined)} />}
      {tracked && <TrackerSheet vehicle={tracked} onClose={() => setTrackedId(undefined)} />}
    </Screen>
  );
}
