import { CONTAINER_TYPES, type TypedBooking } from '@wayload/core';
import { use, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceGroup } from '../../../ui';
import { FieldRow } from '../../../ui/FieldRow';
import { BookingField } from '../BookingField';
import { Warnings } from '../LiveBooking';
import { ContainerNumberField } from './ContainerNumberField';

export function ContainerStep(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<TypedBooking, 'container.containerType'>({
    name: 'container.containerType',
  });
  return (
    <>
      <Card>
        <ChoiceGroup
          ref={field.ref}
          variant="tiles"
          label={t('shipment.term.containerType')}
          options={CONTAINER_TYPES.map((value) => ({
            value,
            label: t(`common.containerType.${value}`),
            description: t(`booking.container.size.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
        <ContainerNumberField />
        <FieldRow>
          <BookingField
            name="container.sealNo"
            label={t('shipment.term.sealNo')}
            autoCapitalize="characters"
            optional
          />
          <BookingField
            name="container.grossKg"
            label={t('shipment.term.grossKg')}
            inputMode="decimal"
            unit="kg"
            hint={t('booking.container.grossHint')}
            warning={use(Warnings)['container.grossKg']}
          />
        </FieldRow>
      </Card>
      <Card>
        <FieldRow>
          <BookingField name="container.terminal" label={t('shipment.term.terminal')} />
          <BookingField
            name="container.releaseRef"
            label={t('shipment.term.releaseRef')}
            autoCapitalize="none"
            hint={t('booking.container.releaseHint')}
          />
        </FieldRow>
        <BookingField name="container.returnDepot" label={t('shipment.term.returnDepot')} />
      </Card>
    </>
  );
}
