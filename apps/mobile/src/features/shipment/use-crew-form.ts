import {
  assignmentSchema,
  claimsVehicle,
  foldText,
  isAssignable,
  lastPlateOf,
  vehicleFor,
  type Assignment,
  type Colleague,
  type CrewAdvice,
  type Duty,
  type FleetVehicle,
  type Shipment,
} from '@wayload/core';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useController, type RefCallBack, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMember, useSchemaForm } from '../../api';
import { lastAssignmentOf } from './history';

const crewSchema = assignmentSchema.pick({ driverId: true, vehiclePlate: true });

export interface CrewChoices {
  colleagues: Colleague[];
  fleet: FleetVehicle[];
  advice: CrewAdvice;
}

interface CrewField {
  ref: RefCallBack;
  value: string;
  error: string | undefined;
}

interface CrewForm {
  form: UseFormReturn<Pick<Assignment, 'driverId' | 'vehiclePlate'>>;
  drivers: Colleague[];
  driverField: CrewField & { onChange: (driverId: string) => void };
  plateField: CrewField & { onChangeText: (plate: string) => void };
  /** The other trips that the chosen crew has at the same time, if any. */
  clashes: { ofDriver: Duty[]; ofVehicle: Duty[] } | null;
}

/** A driver brings their last vehicle along, unless the dispatcher has named one. */
export function useCrewForm(
  shipment: Shipment,
  { colleagues, fleet, advice }: CrewChoices,
): CrewForm {
  const { t } = useTranslation();
  const member = useMember();
  const [plateIsNamed, setPlateIsNamed] = useState(false);

  const previous = lastAssignmentOf(shipment);
  const drivers = sortBy(
    colleagues.filter((colleague) => isAssignable(colleague, member, shipment)),
    [
      ({ id }) => id !== previous?.driverId,
      ({ role }) => role !== 'driver',
      ({ id }) => advice.overlapping.some(({ driverId }) => driverId === id),
      ({ name }) => foldText(name),
    ],
  );

  function usualPlateOf(driverId: string | undefined): string {
    const onThisLoad =
      fleet.find(({ id }) => id === shipment.vehicleId)?.plate ?? previous?.vehiclePlate ?? '';
    return driverId === previous?.driverId
      ? onThisLoad
      : (lastPlateOf(advice, driverId) ?? onThisLoad);
  }

  const firstChoice = drivers.find(
    ({ id }) => id === previous?.driverId || drivers.length === 1,
  )?.id;
  const form = useSchemaForm(crewSchema, {
    defaultValues: { driverId: firstChoice ?? '', vehiclePlate: usualPlateOf(firstChoice) },
  });
  const driver = useController({ control: form.control, name: 'driverId' });
  const plate = useController({ control: form.control, name: 'vehiclePlate' });

  const vehicle = vehicleFor(fleet, plate.field.value);
  const ofDriver = advice.overlapping.filter(({ driverId }) => driverId === driver.field.value);
  const ofVehicle = advice.overlapping.filter((duty) => claimsVehicle(duty, vehicle));

  return {
    form,
    drivers,
    clashes: ofDriver.length + ofVehicle.length > 0 ? { ofDriver, ofVehicle } : null,
    driverField: {
      ref: driver.field.ref,
      value: driver.field.value,
      error: driver.fieldState.error && t('shipment.assign.choose'),
      onChange(driverId) {
        driver.field.onChange(driverId);
        if (!plateIsNamed) plate.field.onChange(usualPlateOf(driverId));
      },
    },
    plateField: {
      ref: plate.field.ref,
      value: plate.field.value,
      error: plate.fieldState.error?.message,
      onChangeText(typed) {
        plate.field.onChange(typed);
        setPlateIsNamed(typed.trim() !== '');
      },
    },
  };
}
