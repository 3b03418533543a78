import { confirmationSchema, type TypedConfirmation } from '@wayload/core';
import { noop } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { forgetAccountAfter, useSchemaForm } from '../../api';
import { useSubmit, type Submission } from '../../api/use-submit';
import { useOutbox } from '../../outbox';

export interface Deletion extends Submission {
  phrase: string;
  control: Control<TypedConfirmation>;
}

/** Once `phrase` is typed, has the server delete the account, and then erases it from this device. */
export function useDeletion(
  phrase: string,
  deleteOnServer: (typed: TypedConfirmation) => Promise<unknown>,
): Deletion {
  const outbox = useOutbox();
  const form = useSchemaForm(confirmationSchema(phrase), { defaultValues: { confirmation: '' } });
  const submission = useSubmit(form, (typed) =>
    forgetAccountAfter(async () => {
      await deleteOnServer(typed);
      // The account is gone by now, so failing storage must not read as a failed deletion.
      await outbox.erase().catch(noop);
    }),
  );
  return { ...submission, phrase, control: form.control };
}
