import { vehicleTermsSchema, type FleetVehicle } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, useApiMutation, useSchemaForm } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { Button, confirm, FormErrorBanner, FormTextField, Sheet, toast } from '../../ui';

interface VehicleSheetProps {
  /** Left out to add one. */
  vehicle?: FleetVehicle;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose }: VehicleSheetProps): ReactElement {
  const { t } = useTranslation();
  const adding = useApiMutation('addVehicle');
  const editing = useApiMutation('editVehicle');
  const removing = useApiMutation('removeVehicle');
  const form = useSchemaForm(vehicleTermsSchema, {
    defaultValues: { plate: vehicle?.plate ?? '', trailerPlate: vehicle?.trailerPlate ?? '' },
  });
  const { isDirty } = form.formState;

  function finish(outcome: string): void {
    onClose();
    toast(outcome);
  }

  const { submit, busy, failure } = useSubmit(form, async (input) => {
    await (vehicle
      ? editing.mutateAsync({ params: { id: vehicle.id }, input })
      : adding.mutateAsync({ input }));
    finish(t('common.saved'));
  });

  const ask = (question: 'removing' | 'leaving'): Promise<boolean> =>
    confirm({ ...t(`fleet.${question}`, { returnObjects: true }), destructive: true });

  async function remove({ id }: FleetVehicle): Promise<void> {
    if (!(await ask('removing'))) return;
    removing.mutate(
      { params: { id } },
      {
        onSuccess: () => finish(t('fleet.removed')),
        onError: (error) => showFailure(form, error, t),
      },
    );
  }

  async function leave(): Promise<void> {
    if (!isDirty || (await ask('leaving'))) onClose();
  }

  const plateInput = {
    control: form.control,
    autoCapitalize: 'characters',
    autoCorrect: false,
    onSubmitEditing: submit,
  } as const;

  return (
    <Sheet
      visible
      title={t(vehicle ? 'fleet.edit' : 'fleet.add')}
      subtitle={vehicle && t('fleet.editHint')}
      onClose={() => void leave()}
      footer={
        <>
          {vehicle && (
            <Button
              variant="danger"
              label={t('common.remove')}
              busy={removing.isPending}
              onPress={() => void remove(vehicle)}
            />
          )}
          <Button label={t('common.save')} busy={busy} onPress={submit} />
        </>
      }
    >
      <FormErrorBanner message={failure} />
      <FormTextField {...plateInput} name="plate" label={t('shipment.assign.plate')} />
      <FormTextField {...plateInput} name="trailerPlate" label={t('fleet.trailerPlate')} optional />
    </Sheet>
  );
}
