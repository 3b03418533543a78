import { blankCargoLine, MAX_CARGO_LINES, type TypedBooking } from '@wayload/core';
import { use, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, confirm, FormTextField, IconButton, Row, Text } from '../../../ui';
import { FieldRow } from '../../../ui/FieldRow';
import { BookingField } from '../BookingField';
import { WizardContext } from '../use-wizard';
import { CargoTotals } from './CargoTotals';

export function CargoStep(): ReactElement {
  const { t } = useTranslation();
  const { goTo } = use(WizardContext);
  const { control, clearErrors, getValues } = useFormContext<TypedBooking>();
  const { fields, append, remove } = useFieldArray({ control, name: 'cargo' });
  const nameOf = (index: number): string => t('shipment.term.cargoLine', { number: index + 1 });

  function addLine(): void {
    append(blankCargoLine(), { shouldFocus: false });
    goTo('cargo', `cargo.${fields.length}.description`);
  }

  async function removeLine(index: number): Promise<void> {
    const message = getValues(`cargo.${index}.description`);
    const question = { title: t('booking.cargo.removeQuestion'), confirmLabel: t('common.remove') };
    if (message && !(await confirm({ ...question, message, destructive: true }))) return;
    clearErrors();
    remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} aria-label={nameOf(index)}>
          <Row>
            <Text variant="overline" color="secondary" heading={2} grow>
              {nameOf(index)}
            </Text>
            {fields.length > 1 && (
              <IconButton
                variant="plain"
                icon="trash-2"
                label={t('booking.cargo.remove')}
                onPress={() => void removeLine(index)}
              />
            )}
          </Row>
          <BookingField
            name={`cargo.${index}.description`}
            label={t('booking.cargo.description')}
          />
          <FieldRow least={130}>
            <BookingField
              name={`cargo.${index}.pieces`}
              label={t('booking.cargo.pieces')}
              inputMode="numeric"
            />
            <BookingField
              name={`cargo.${index}.weightKg`}
              label={t('booking.cargo.weight')}
              inputMode="decimal"
              unit="kg"
            />
            <BookingField
              name={`cargo.${index}.pallets`}
              label={t('booking.cargo.pallets')}
              inputMode="numeric"
              optional
            />
          </FieldRow>
        </Card>
      ))}
      {fields.length < MAX_CARGO_LINES && (
        <Button variant="dashed" icon="plus" label={t('booking.cargo.add')} onPress={addLine} />
      )}
      <Card variant="filled">
        <CargoTotals />
      </Card>
      <FormTextField
        control={control}
        name="notes"
        label={t('shipment.term.notes')}
        hint={t('booking.notesHint')}
        optional
        multiline
      />
    </>
  );
}
