import { writePosition, type Coordinates, type Place } from '@wayload/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, FormTextField, Sheet } from '../../ui';
import { FieldRow } from '../../ui/FieldRow';
import { PositionField } from './PositionField';
import { SuggestedPosition } from './SuggestedPosition';
import { usePlaceForm } from './use-place-form';

export function PlaceSheet({
  place,
  onClose,
}: {
  place?: Place;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { form, save, remove, leave } = usePlaceForm(place, onClose);
  const { errors, isSubmitting } = form.formState;
  const onSubmitEditing = (): void => void save();
  const field = { control: form.control, onSubmitEditing };

  function take(position: Coordinates): void {
    form.setValue('position', writePosition(position));
    form.setValue('approximate', false);
    void save();
  }

  return (
    <Sheet
      visible
      title={t(place ? 'places.edit' : 'places.add')}
      subtitle={place && t('places.editHint')}
      onClose={() => void leave()}
      footer={
        <>
          {place && (
            <Button
              variant="danger"
              label={t('places.delete')}
              onPress={() => void remove(place)}
            />
          )}
          <Button label={t('common.save')} busy={isSubmitting} onPress={() => void save()} />
        </>
      }
    >
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      {place && <SuggestedPosition place={place} onTake={take} />}
      <FormTextField {...field} name="address" label={t('shipment.term.address')} />
      <FormProvider {...form}>
        <PositionField onSubmitEditing={onSubmitEditing} />
      </FormProvider>
      <FieldRow least={150}>
        <FormTextField {...field} name="siteName" label={t('places.siteName')} optional />
        <FormTextField {...field} name="town" label={t('places.town')} optional />
      </FieldRow>
      <FieldRow least={150}>
        <FormTextField {...field} name="contactName" label={t('shipment.term.contact')} optional />
        <FormTextField
          {...field}
          name="contactPhone"
          label={t('places.phone')}
          inputMode="tel"
          optional
        />
      </FieldRow>
    </Sheet>
  );
}
