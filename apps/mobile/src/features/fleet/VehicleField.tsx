import { searchFleet, vehicleWithPlate, type FleetVehicle } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Stack, TextField, type TextFieldProps } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { useVehicleWords } from './use-vehicle-words';

const MAX_OFFERED = 6;

interface VehicleFieldProps extends Omit<TextFieldProps, 'label'> {
  fleet: FleetVehicle[];
  value: string;
  onChangeText: (plate: string) => void;
}

/** Takes any plate, and offers the fleet's vehicles that match it, the available ones first. */
export function VehicleField({ fleet, ...field }: VehicleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { trailerOf } = useVehicleWords();
  const chosen = vehicleWithPlate(fleet, field.value);
  const matching = searchFleet(fleet, field.value);
  const offered = sortBy(chosen || matching.length === 0 ? fleet : matching, [
    ({ duty }) => duty !== null,
    'plate',
  ]);
  const hint = chosen
    ? joinDetails(t('fleet.assign.inFleet'), trailerOf(chosen))
    : t('fleet.assign.hint');

  return (
    <Stack gap="sm">
      <TextField
        {...field}
        label={t('shipment.assign.plate')}
        hint={fleet.length > 0 ? hint : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {fleet.length > 0 && (
        <Row wrap>
          {offered.slice(0, MAX_OFFERED).map(({ id, plate }) => (
            <Chip
              key={id}
              label={plate}
              selected={id === chosen?.id}
              onPress={() => field.onChangeText(plate)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
