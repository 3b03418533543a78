import type { TypedBooking } from '@wayload/core';
import { cloneDeep, isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

/** Hears of each edit without rendering. The form also reports a list that merely appears. */
export function useOnEdit(
  { getValues, subscribe }: UseFormReturn<TypedBooking>,
  onEdit: (typed: TypedBooking) => void,
): void {
  const report = useEffectEvent(onEdit);
  useEffect(() => {
    let latest = cloneDeep(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isEqual(values, latest)) return;
        latest = cloneDeep(values);
        report(latest);
      },
    });
  }, [getValues, subscribe]);
}
