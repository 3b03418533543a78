import { readContainerNumber, say, tidyContainerNumber, type TypedBooking } from '@wayload/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui';
import { useEnterKey } from '../BookingField';

const NUMBER_LENGTH = 11;

/** Checks the number as soon as its last digit is typed. */
export function ContainerNumberField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<TypedBooking, 'container.containerNo'>({
    name: 'container.containerNo',
  });
  const reading = readContainerNumber(field.value);
  const isComplete = tidyContainerNumber(field.value).length >= NUMBER_LENGTH;

  return (
    <TextField
      {...useEnterKey()}
      ref={field.ref}
      label={t('shipment.term.containerNo')}
      value={field.value}
      onChangeText={field.onChange}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      hint={t('format.containerNumber.shape')}
      success={'value' in reading ? t('booking.container.correct') : undefined}
      error={isComplete && 'flaw' in reading ? say(t, reading.flaw) : fieldState.error?.message}
    />
  );
}
