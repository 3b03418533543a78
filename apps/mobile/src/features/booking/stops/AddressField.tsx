import type { Place, TypedBooking } from '@wayload/core';
import { hasStalePosition } from '@wayload/core/booking';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlaceAutocomplete } from '../PlaceAutocomplete';

interface AddressFieldProps {
  index: number;
  onPlace: (place: Place) => void;
}

/** Suggests saved places until the stop has a position for this address. */
export function AddressField({ index, onPlace }: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedBooking>();
  const [address, position, copiedLocation] = useWatch({
    control,
    name: [`stops.${index}.address`, `stops.${index}.position`, `stops.${index}.copiedLocation`],
  });
  const isStale = hasStalePosition({ address, position, copiedLocation });
  return (
    <PlaceAutocomplete
      name={`stops.${index}.address`}
      label={t('shipment.term.address')}
      placeholder={t('booking.stop.addressHint')}
      warning={isStale ? t('booking.warning.stalePosition') : undefined}
      query={isStale || !position ? address : ''}
      autoHighlight={!position}
      onPick={onPlace}
    />
  );
}
