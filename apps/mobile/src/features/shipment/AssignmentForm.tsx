import {
  assignmentSchema,
  foldText,
  isAssignable,
  type Colleague,
  type Shipment,
} from '@wayload/core';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useMember, useSchemaForm } from '../../api';
import { Button, FormTextField, Screen, toast, type ScreenProps } from '../../ui';
import { CrewCard } from './CrewCard';
import { DriverChoice } from './DriverChoice';
import { lastAssignmentOf } from './history';
import { NoDrivers } from './NoDrivers';
import { Notices } from './Notices';
import { RefusalBanner } from './RefusalBanner';

const crewSchema = assignmentSchema.pick({ driverId: true, vehiclePlate: true });

interface AssignmentFormProps {
  frame: Omit<ScreenProps, 'children'>;
  shipment: Shipment;
  colleagues: Colleague[];
  reload: () => Promise<Shipment | undefined>;
  onAssigned: () => void;
}

export function AssignmentForm({
  frame,
  shipment,
  colleagues,
  reload,
  onAssigned,
}: AssignmentFormProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const assigning = useApiMutation('assignDriver');
  // A change that arrives live must not be agreed to unseen.
  const [seen, setSeen] = useState(shipment);

  const previous = lastAssignmentOf(seen);
  const drivers = sortBy(
    colleagues.filter((colleague) => isAssignable(colleague, member, seen)),
    [
      ({ id }) => id !== previous?.driverId,
      ({ role }) => role !== 'driver',
      ({ name }) => foldText(name),
    ],
  );
  const form = useSchemaForm(crewSchema, {
    defaultValues: {
      driverId: drivers.find(({ id }) => id === previous?.driverId || drivers.length === 1)?.id,
      vehiclePlate: previous?.vehiclePlate ?? '',
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'driverId' });

  const assign = form.handleSubmit((crew) => {
    const vehicleId = crew.vehiclePlate === seen.vehiclePlate ? seen.vehicleId : null;
    assigning.mutate(
      { params: { id: seen.id }, input: { ...crew, vehicleId, version: seen.version } },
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
      dock={assigning.error && <RefusalBanner error={assigning.error} onReload={catchUp} />}
      footer={
        <Button label={t('shipment.assign.confirm')} busy={assigning.isPending} onPress={assign} />
      }
    >
      <Notices shipment={seen} />
      {seen.driverId ? <CrewCard shipment={seen} /> : null}
      <FormTextField
        control={form.control}
        name="vehiclePlate"
        label={t('shipment.assign.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => assign()}
      />
      <DriverChoice
        ref={field.ref}
        drivers={drivers}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error && t('shipment.assign.choose')}
      />
      {!drivers.some(({ role }) => role === 'driver') && <NoDrivers />}
    </Screen>
  );
}
