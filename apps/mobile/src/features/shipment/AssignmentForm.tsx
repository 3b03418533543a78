import { vehicleFor, type Shipment } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api';
import { Button, Screen, toast, type ScreenProps } from '../../ui';
import { OverlapWarning } from '../fleet/OverlapWarning';
import { VehicleField } from '../fleet/VehicleField';
import { CrewCard } from './CrewCard';
import { DriverChoice } from './DriverChoice';
import { NoDrivers } from './NoDrivers';
import { Notices } from './Notices';
import { RefusalBanner } from './RefusalBanner';
import { useCrewForm, type CrewChoices } from './use-crew-form';

interface AssignmentFormProps extends CrewChoices {
  frame: Omit<ScreenProps, 'children'>;
  shipment: Shipment;
  reload: () => Promise<Shipment | undefined>;
  onAssigned: () => void;
}

export function AssignmentForm({
  frame,
  shipment,
  reload,
  onAssigned,
  ...choices
}: AssignmentFormProps): ReactElement {
  const { t } = useTranslation();
  const assigning = useApiMutation('assignDriver');
  // A change that arrives live must not be agreed to unseen.
  const [seen, setSeen] = useState(shipment);

  const { form, drivers, driverField, plateField, clashes } = useCrewForm(seen, choices);

  const assign = form.handleSubmit((crew) => {
    const vehicle = vehicleFor(choices.fleet, crew.vehiclePlate);
    assigning.mutate(
      { params: { id: seen.id }, input: { ...crew, ...vehicle, version: seen.version } },
      {
        onSuccess() {
          toast(t('shipment.assign.done'));
          onAssigned();
        },
      },
    );
  });

  async function catchUp(): Promise<void> {
    setSeen((await reload()) ?? seen);
    assigning.reset();
  }

  return (
    <Screen
      {...frame}
      dock={
        assigning.error ? (
          <RefusalBanner error={assigning.error} onReload={catchUp} />
        ) : (
          clashes && <OverlapWarning {...clashes} />
        )
      }
      footer={
        <Button label={t('shipment.assign.confirm')} busy={assigning.isPending} onPress={assign} />
      }
    >
      <Notices shipment={seen} />
      {seen.driverId ? <CrewCard shipment={seen} /> : null}
      <VehicleField {...plateField} fleet={choices.fleet} onSubmitEditing={() => assign()} />
      <DriverChoice {...driverField} drivers={drivers} advice={choices.advice} />
      {!drivers.some(({ role }) => role === 'driver') && <NoDrivers />}
    </Screen>
  );
}
