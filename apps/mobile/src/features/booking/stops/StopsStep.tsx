import { blankStop, MAX_STOPS, type TypedBooking } from '@wayload/core';
import { use, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../ui';
import { WizardContext } from '../use-wizard';
import { StopCard } from './StopCard';
import { StopControls } from './StopControls';

export function StopsStep(): ReactElement {
  const { t } = useTranslation();
  const { goTo } = use(WizardContext);
  const { control, clearErrors } = useFormContext<TypedBooking>();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'stops' });

  // Errors and the cursor's target are known by their stop's place in the list.
  function rearrange(change: () => void): void {
    clearErrors();
    goTo('stops', 'stops');
    change();
  }

  const moveStop = useLatestCallback((fromIndex: number, toIndex: number) =>
    rearrange(() => move(fromIndex, toIndex)),
  );
  const removeStop = useLatestCallback((index: number) => rearrange(() => remove(index)));

  function add(): void {
    append(blankStop('delivery'), { shouldFocus: false });
    goTo('stops', `stops.${fields.length}.address`);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <StopCard key={id} index={index}>
          <StopControls
            index={index}
            count={fields.length}
            onMove={moveStop}
            onRemove={removeStop}
          />
        </StopCard>
      ))}
      {fields.length < MAX_STOPS && (
        <Button variant="dashed" icon="plus" label={t('booking.stop.add')} onPress={add} />
      )}
    </>
  );
}
