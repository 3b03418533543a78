import { blankBooking, say, type TypedBooking } from '@wayload/core';
import { findBookingWarnings } from '@wayload/core/booking';
import { cloneDeep, debounce, isEqual, mapValues } from 'es-toolkit';
import {
  createContext,
  startTransition,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { useOnEdit } from './use-on-edit';

const TYPING_PAUSE_MS = 250;

export const TypedSoFar = createContext(blankBooking('road'));
export const Warnings = createContext<Record<string, string>>({});

/** Follows the whole form in the background, so that a keystroke waits for its own field alone. */
export function LiveBooking({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<TypedBooking>();
  const [typed, setTyped] = useState(() => cloneDeep(form.getValues()));
  const [follow] = useState(() =>
    debounce((edited: TypedBooking) => startTransition(() => setTyped(edited)), TYPING_PAUSE_MS, {
      edges: ['leading', 'trailing'],
    }),
  );
  useOnEdit(form, follow);

  const language = useLanguage();
  const now = useNow();
  const current = useMemo(
    () => mapValues(findBookingWarnings(typed, { language }, now), (warning) => say(t, warning)),
    [typed, language, now, t],
  );
  // Every stop reads the warnings, so they stay one object until they differ.
  const [warnings, setWarnings] = useState(current);
  if (!isEqual(warnings, current)) setWarnings(current);

  return (
    <TypedSoFar value={typed}>
      <Warnings value={warnings}>{children}</Warnings>
    </TypedSoFar>
  );
}
