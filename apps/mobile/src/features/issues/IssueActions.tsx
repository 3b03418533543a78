import { issueNoteSchema, NEXT_ISSUE_STEPS, type IssueReport, type IssueStep } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, useApiMutation, useSchemaForm } from '../../api';
import { Banner, Button, ButtonRow, FormTextField, Sheet, toast } from '../../ui';

const ENDPOINTS = { acknowledged: 'acknowledgeIssue', resolved: 'resolveIssue' } as const;

/** The note outlives its sheet, so closing that by mistake loses nothing. */
export function IssueActions({ issue }: { issue: IssueReport }): ReactElement {
  const { t } = useTranslation();
  const [{ step, asking }, setSheet] = useState({ step: 'resolved' as IssueStep, asking: false });
  const advance = useApiMutation(ENDPOINTS[step]);
  const form = useSchemaForm(issueNoteSchema, { defaultValues: { note: '' } });
  const { errors, isSubmitting } = form.formState;
  const nextSteps = NEXT_ISSUE_STEPS[issue.status];

  function close(): void {
    form.clearErrors();
    setSheet({ step, asking: false });
  }

  const submit = form.handleSubmit(async (input) => {
    try {
      await advance.mutateAsync({ params: { id: issue.id }, input });
      form.reset();
      close();
      toast(t(`issues.${step}.done`));
    } catch (error) {
      showFailure(form, error, t);
    }
  });

  return (
    <>
      {nextSteps.length > 0 && (
        <ButtonRow>
          {nextSteps.map((next, index) => (
            <Button
              key={next}
              size="small"
              variant={index === 0 ? 'outline' : 'soft'}
              label={t(`issues.${next}.action`)}
              onPress={() => setSheet({ step: next, asking: true })}
            />
          ))}
        </ButtonRow>
      )}
      <Sheet
        visible={asking}
        title={t(`issues.${step}.title`)}
        subtitle={t(`issues.category.${issue.category}`)}
        onClose={close}
        footer={<Button label={t(`issues.${step}.action`)} busy={isSubmitting} onPress={submit} />}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={t('issues.note')}
          placeholder={t(`issues.${step}.prompt`)}
          hint={t('issues.noteHint')}
          optional
          multiline
        />
        {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      </Sheet>
    </>
  );
}
