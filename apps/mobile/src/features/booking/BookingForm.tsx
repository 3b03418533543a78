import { useNavigation } from '@react-navigation/native';
import type { Booking, TypedBooking } from '@wayload/core';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { View } from 'react-native';
import { useBackOverride } from '../../device/use-back-override';
import { Banner, Button, PillTabs, ProgressLine, Row, Screen, useIsDesk } from '../../ui';
import { DiscardButton } from './DiscardButton';
import { LiveBooking } from './LiveBooking';
import { StepContent } from './StepContent';
import type { Step } from './steps';
import { useOnEdit } from './use-on-edit';
import { SAVE_BUTTON, useWizard, WizardContext, WizardTargetContext } from './use-wizard';

interface BookingFormProps {
  name: string;
  saveLabel: string;
  typed: TypedBooking;
  /** The step at which a restored draft was left. */
  resumeAt?: Step;
  isPrefilled: boolean;
  /** Given where the carrier can no longer be chosen. */
  fixedCarrier?: string;
  /** Stands at the top of the review. */
  children?: ReactNode;
  onKeep: (typed: TypedBooking, step: Step) => void;
  onDiscard: () => void;
  onSave: (booking: Booking, typed: TypedBooking) => Promise<void>;
  onReload?: (typed: TypedBooking) => void;
}

/** The wizard behind booking, booking again and amending. */
export function BookingForm(props: BookingFormProps): ReactElement {
  const { name, saveLabel, resumeAt, isPrefilled, onKeep, onSave, onReload } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const form = useForm({ defaultValues: props.typed });
  const wizard = useWizard(form, { startAt: resumeAt, isPrefilled, onSave });
  const { steps, step, obstacle } = wizard;
  const goTo = useLatestCallback(wizard.goTo);
  const advance = useLatestCallback(wizard.advance);
  const wizardActions = useMemo(() => ({ goTo, advance }), [goTo, advance]);

  const [hasDraft, setHasDraft] = useState(resumeAt !== undefined);
  const keepAt = useEffectEvent((reached: Step) => hasDraft && onKeep(form.getValues(), reached));
  useEffect(() => void keepAt(step), [step]);
  useOnEdit(form, (typed) => {
    onKeep(typed, step);
    if (!hasDraft) setHasDraft(true);
  });

  const number = steps.indexOf(step) + 1;
  const progress = t('booking.progress', { number, of: steps.length });
  const isReview = step === 'review';
  const previous = isPrefilled ? !isReview && 'review' : steps[number - 2];
  const reload = { label: t('common.reload'), onPress: () => onReload?.(form.getValues()) };

  const goBack = (): void => (previous ? goTo(previous) : navigation.goBack());
  useBackOverride(!!previous, goBack);

  const saveButton = useRef<View>(null);
  const shouldFocusSave = isDesk && wizard.target === SAVE_BUTTON && !wizard.justContinued;
  useEffect(() => {
    if (shouldFocusSave) saveButton.current?.focus();
  }, [shouldFocusSave]);

  return (
    <Screen
      width="wide"
      scrollKey={step}
      title={t(`booking.step.${step}`)}
      subtitle={isPrefilled ? name : `${name} · ${progress}`}
      onBack={goBack}
      actions={hasDraft && <DiscardButton onDiscard={props.onDiscard} />}
      pinned={
        isDesk ? (
          <Row>
            <PillTabs
              label={name}
              tabs={steps.map((key) => ({ key, label: t(`booking.step.${key}`) }))}
              value={step}
              onChange={goTo}
            />
          </Row>
        ) : (
          <ProgressLine value={number / steps.length} label={progress} />
        )
      }
      dock={
        obstacle && (
          <Banner
            tone="danger"
            message={obstacle.message}
            action={obstacle.isConflict ? reload : undefined}
          />
        )
      }
      footer={
        <Button
          ref={saveButton}
          label={isReview ? saveLabel : t('common.continue')}
          busy={wizard.isSaving}
          disabled={wizard.justContinued}
          onPress={wizard.advance}
        />
      }
    >
      <FormProvider {...form}>
        <WizardContext value={wizardActions}>
          <WizardTargetContext value={wizard.target}>
            <LiveBooking>
              <StepContent
                step={step}
                fixedCarrier={props.fixedCarrier}
                aboveReview={props.children}
              />
            </LiveBooking>
          </WizardTargetContext>
        </WizardContext>
      </FormProvider>
    </Screen>
  );
}
