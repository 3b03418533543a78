import type { Place, TypedBooking } from '@wayload/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlaceSuggestions } from '../../places/PlaceSuggestions';
import { BookingField } from '../BookingField';

interface AddressFieldProps {
  index: number;
  onPlace: (place: Place) => void;
}

/** Offers the saved places that match, until the stop has a position. */
export function AddressField({ index, onPlace }: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedBooking>();
  const [address, position] = useWatch({
    control,
    name: [`stops.${index}.address`, `stops.${index}.position`],
  });
  return (
    <>
      <BookingField
        name={`stops.${index}.address`}
        label={t('shipment.term.address')}
        placeholder={t('booking.stop.addressHint')}
      />
      {address.trim().length > 1 && !position && (
        <PlaceSuggestions typed={address} onPick={onPlace} />
      )}
    </>
  );
}
