import { periodSchema, type Period } from '@wayload/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../api';
import { DateField, Row } from '../../ui';

interface PeriodFieldsProps {
  initial: Period;
  /** Hears only of days that make a period. */
  onChange: (period: Period) => void;
}

export function PeriodFields({ initial, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(periodSchema, { defaultValues: initial });

  async function enter(name: keyof Period, day: string): Promise<void> {
    form.setValue(name, day);
    if (await form.trigger()) onChange(form.getValues());
  }

  return (
    <Row wrap align="start">
      {(['from', 'to'] as const).map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              grow
              label={t(`reports.period.${name}`)}
              value={field.value}
              onChange={(day) => void enter(name, day)}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Row>
  );
}
