import type { Place, TypedBooking } from '@wayload/core';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlaceAutocomplete } from '../PlaceAutocomplete';
import { copyPlaceToStop } from '../stops/copy-place';

/** Picking a saved place fills in the party, and its end of the route if that stop is blank. */
export function PartyNameField({ party }: { party: 'shipper' | 'consignee' }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setFocus, setValue } = useFormContext<TypedBooking>();
  const name = useWatch({ control, name: `${party}.name` });
  const [acceptedName, setAcceptedName] = useState(name);

  function applyPlace(place: Place): void {
    const partyName = place.siteName ?? name;
    setAcceptedName(partyName);
    setValue(party, {
      name: partyName,
      address: place.address,
      contact: compact([place.contactName, place.contactPhone]).join(', '),
    });
    setFocus(`${party}.name`);

    const stopIndex = party === 'shipper' ? 0 : getValues('stops').length - 1;
    if (!getValues(`stops.${stopIndex}.address`)) copyPlaceToStop(setValue, place, stopIndex);
  }

  return (
    <PlaceAutocomplete
      name={`${party}.name`}
      label={t('booking.partyName')}
      autoCapitalize="words"
      query={name === acceptedName ? '' : name}
      onPick={applyPlace}
    />
  );
}
