import { vehicleFor, type Shipment } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api';
import { Banner, Button, Screen, toast, type ScreenProps } from '../../ui';
import { OverlapWarning } from '../fleet/OverlapWarning';
import { VehicleField } from '../fleet/VehicleField';
import { CrewCard } from './CrewCard';
import { DriverChoice } from './DriverChoice';
import { isBrokenDown } from './history';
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
  const assignMutation = useApiMutation('assignDriver');
  // Submitting this snapshot's `version` makes the server refuse changes that arrived since.
  const [reviewedShipment, setReviewedShipment] = useState(shipment);

  const { form, drivers, driverField, plateField, clashes } = useCrewForm(
    reviewedShipment,
    choices,
  );
  const isHandover = shipment.status === 'in_transit';
  const isVehicleBrokenDown = isBrokenDown(shipment) && plateField.value === shipment.vehiclePlate;

  const assign = form.handleSubmit((crew) => {
    const vehicle = vehicleFor(choices.fleet, crew.vehiclePlate);
    assignMutation.mutate(
      {
        params: { id: reviewedShipment.id },
        input: { ...crew, ...vehicle, version: reviewedShipment.version },
      },
      {
        onSuccess() {
          toast(t(isHandover ? 'shipment.assign.handedOver' : 'shipment.assign.done'));
          onAssigned();
        },
      },
    );
  });

  async function reloadShipment(): Promise<void> {
    setReviewedShipment((await reload()) ?? reviewedShipment);
    assignMutation.reset();
  }

  return (
    <Screen
      {...frame}
      dock={
        assignMutation.error ? (
          <RefusalBanner error={assignMutation.error} onReload={reloadShipment} />
        ) : (
          clashes && <OverlapWarning {...clashes} />
        )
      }
      footer={
        <Button
          label={t(isHandover ? 'shipment.assign.handOver' : 'shipment.assign.confirm')}
          busy={assignMutation.isPending}
          onPress={assign}
        />
      }
    >
      <Notices shipment={reviewedShipment} />
      {reviewedShipment.driverId ? <CrewCard shipment={reviewedShipment} /> : null}
      <VehicleField {...plateField} fleet={choices.fleet} onSubmitEditing={() => assign()} />
      {isVehicleBrokenDown && (
        <Banner
          tone="warning"
          icon="tool"
          message={t('shipment.assign.brokenDown', { plate: plateField.value })}
        />
      )}
      <DriverChoice {...driverField} drivers={drivers} advice={choices.advice} />
      {!drivers.some(({ role }) => role === 'driver') && <NoDrivers />}
    </Screen>
  );
}
