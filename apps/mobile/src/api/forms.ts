import { zodResolver } from '@hookform/resolvers/zod';
import { flawOf, say, type Translate } from '@wayload/core';
import {
  useForm,
  type FieldValues,
  type Path,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { messageOf, problemIn } from './failure';

/** A form checked by one of core's schemas, with the messages that the server would give. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options?: Omit<UseFormProps<Input, unknown, Output>, 'resolver'>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(schema, { error: (issue) => say(t, flawOf(issue)) }),
    ...options,
  });
}

/** Marks the fields that a failed save names. Any other failure becomes the form's `root` error. */
export function showFailure<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
  t: Translate,
): void {
  const flaws = Object.entries(problemIn(error)?.fields ?? {}) as [Path<Input>, string][];
  const shown = flaws.filter(([path]) => form.getValues(path) !== undefined);

  shown.forEach(([path, message], index) =>
    form.setError(path, { message }, { shouldFocus: index === 0 }),
  );
  if (shown.length === 0) form.setError('root', { message: messageOf(error, t) });
}
