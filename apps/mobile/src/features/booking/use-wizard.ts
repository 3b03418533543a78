import { say, typedPathOf, type Booking, type TypedBooking } from '@wayload/core';
import { readBooking } from '@wayload/core/booking';
import { minBy, noop } from 'es-toolkit';
import { createContext, useEffect, useRef, useState } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { messageOf, problemIn } from '../../api';
import { useLanguage } from '../../device/locale';
import { useIsDesk } from '../../ui';
import { FIRST_FIELDS, stepOf, STEPS, type Step } from './steps';
import { useOnEdit } from './use-on-edit';

const DOUBLE_TAP_MS = 400;

/** The focus target after continuing to the review, which has no field. */
export const SAVE_BUTTON = 'saveButton';

type FieldPath = Path<TypedBooking>;
type Flaw = { path: FieldPath; message: string };

/** Why the form cannot go on, where no single field is at fault. */
export interface Obstacle {
  message: string;
  isConflict?: boolean;
}

export interface Wizard {
  steps: readonly Step[];
  step: Step;
  /** The field that the cursor was last sent to. */
  target?: string;
  obstacle: Obstacle | null;
  isSaving: boolean;
  /** Continue has only just become the button that saves, which its second tap must not do. */
  justContinued: boolean;
  goTo: (step: Step, target?: string) => void;
  /** Checks all steps so far, then shows the next one or, from the review, saves. */
  advance: () => void;
}

export const WizardContext = createContext<Pick<Wizard, 'goTo' | 'advance'>>({
  goTo: noop,
  advance: noop,
});

/** Separate from `WizardContext`, so that moving the cursor does not render every field again. */
export const WizardTargetContext = createContext<Wizard['target']>(undefined);

interface WizardOptions {
  startAt?: Step;
  /** The form opened filled in, so each step leads back to the review. */
  isPrefilled: boolean;
  onSave: (booking: Booking, typed: TypedBooking) => Promise<void>;
}

export function useWizard(
  form: UseFormReturn<TypedBooking>,
  { startAt, isPrefilled, onSave }: WizardOptions,
): Wizard {
  const { t } = useTranslation();
  const language = useLanguage();
  const isDesk = useIsDesk();
  const steps = STEPS[form.getValues('type')];
  const createCursor = (step: Step, target = isDesk ? FIRST_FIELDS[step] : undefined) => ({
    step,
    target,
  });

  const [cursor, setCursor] = useState(() => createCursor(startAt ?? findInitialStep()));
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [justContinued, setJustContinued] = useState(false);
  const marked = useRef<FieldPath[]>([]);
  const goTo: Wizard['goTo'] = (step, target) => setCursor(createCursor(step, target));
  const rankOf = ({ path }: Flaw): number => steps.indexOf(stepOf(path));

  const { setFocus } = form;
  useEffect(() => {
    if (cursor.target) setFocus(cursor.target as FieldPath);
  }, [cursor, setFocus]);

  // One edit can mend another field, as a window's start does its end.
  useOnEdit(form, () => {
    if (obstacle && !obstacle.isConflict) setObstacle(null);
    if (marked.current.length > 0)
      mark(check().flaws.filter(({ path }) => marked.current.includes(path)));
  });

  /** A copy opens at the first step that lacks a value, such as a rejected load's carrier. */
  function findInitialStep(): Step {
    if (!isPrefilled) return steps[0];
    const incompleteSteps = check().flaws.map(({ path }) => stepOf(path));
    return steps.find((step) => incompleteSteps.includes(step)) ?? 'review';
  }

  function check(): { booking?: Booking; flaws: Flaw[] } {
    const reading = readBooking(form.getValues(), { language });
    if ('value' in reading) return { booking: reading.value, flaws: [] };
    const flaws = Object.entries(reading.flaws).map(([path, flaw]) =>
      // At the gross weight, this would bar the only way to the cargo, which may be what is wrong.
      flaw.key === 'fields.grossBelowCargo' && !isPrefilled
        ? flawAt('cargo', t('booking.cargo.aboveGross'))
        : flawAt(path, say(t, flaw)),
    );
    return { flaws };
  }

  function mark(flaws: Flaw[]): void {
    const paths = flaws.map(({ path }) => path);
    for (const path of marked.current) if (!paths.includes(path)) form.clearErrors(path);
    for (const { path, message } of flaws) {
      if (form.getFieldState(path).error?.message !== message) form.setError(path, { message });
    }
    marked.current = paths;
  }

  /** Brings the first flaw into view, and says whether there was one. */
  function show(flaws: Flaw[]): boolean {
    const hasField = ({ path }: Flaw): boolean => typeof form.getValues(path) === 'string';
    const first = minBy(flaws, rankOf);
    mark(flaws.filter(hasField));
    if (first) goTo(stepOf(first.path), first.path);
    if (first && !hasField(first)) setObstacle(first);
    return first !== undefined;
  }

  async function save(booking: Booking): Promise<void> {
    setObstacle(null);
    setIsSaving(true);
    try {
      await onSave(booking, form.getValues());
    } catch (error) {
      const problem = problemIn(error);
      const flaws = Object.entries(problem?.fields ?? {}).map((flaw) => flawAt(...flaw));
      const isConflict = problem?.code === 'version_conflict';
      if (!show(flaws)) setObstacle({ message: messageOf(error, t), isConflict });
    } finally {
      setIsSaving(false);
    }
  }

  function continueTo(step: Step): void {
    if (step !== 'review') return goTo(step);
    goTo(step, SAVE_BUTTON);
    setJustContinued(true);
    setTimeout(() => setJustContinued(false), DOUBLE_TAP_MS);
  }

  function advance(): void {
    const rank = steps.indexOf(cursor.step);
    const { booking, flaws } = check();
    if (show(flaws.filter((flaw) => rankOf(flaw) <= rank))) return;

    const next = steps[rank + 1];
    if (next) continueTo(isPrefilled && booking ? 'review' : next);
    else if (booking) void save(booking);
  }

  return { ...cursor, steps, obstacle, isSaving, justContinued, goTo, advance };
}

function flawAt(path: string, message: string): Flaw {
  return { path: typedPathOf(path) as FieldPath, message };
}
