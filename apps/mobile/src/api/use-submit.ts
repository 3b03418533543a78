import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFailure } from './forms';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Why the last save failed, if no field shows it. */
  failure: string | undefined;
}

/** Checks a form and saves it, one save at a time. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const { t } = useTranslation();
  const { isSubmitting: busy, errors } = form.formState;
  const send = form.handleSubmit((values) =>
    save(values).catch((error: unknown) => showFailure(form, error, t)),
  );
  return {
    busy,
    failure: errors.root?.message,
    submit() {
      if (!busy) void send();
    },
  };
}
