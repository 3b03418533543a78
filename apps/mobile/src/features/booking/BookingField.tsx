import type { TypedBooking } from '@wayload/core';
import { use, type ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { FormTextField, useIsDesk, type TextFieldProps } from '../../ui';
import { WizardContext } from './use-wizard';

interface BookingFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  name: Path<TypedBooking>;
}

/** At a desk, Enter continues. On a phone it only puts the keyboard away. */
export function useEnterKey(): Pick<TextFieldProps, 'onSubmitEditing' | 'blurOnSubmit'> {
  const { advance } = use(WizardContext);
  return useIsDesk() ? { onSubmitEditing: advance, blurOnSubmit: false } : {};
}

export function BookingField(props: BookingFieldProps): ReactElement {
  return (
    <FormTextField<TypedBooking>
      autoComplete="off"
      autoCorrect={false}
      {...useEnterKey()}
      {...props}
    />
  );
}
