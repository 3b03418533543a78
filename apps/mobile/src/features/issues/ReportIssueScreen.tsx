import { ISSUE_CATEGORIES, MAX_PHOTOS, newIssueSchema } from '@wayload/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../api';
import { ChoiceGroup, FormTextField, toast } from '../../ui';
import { EvidenceScreen } from '../photos/EvidenceScreen';
import { CATEGORY_ICONS } from './issue-look';

export function ReportIssueScreen({ route, navigation }: ScreenOf<'ReportIssue'>): ReactElement {
  const { t } = useTranslation();
  const shipmentId = route.params.id;
  const form = useSchemaForm(newIssueSchema, { defaultValues: { shipmentId, description: '' } });
  const { field: category, fieldState } = useController({
    control: form.control,
    name: 'category',
    rules: { deps: 'description' },
  });

  function leave(): void {
    toast(t('issues.saved'));
    const cameFromShipment = navigation.getState().routes.at(-2)?.name === 'Shipment';
    if (cameFromShipment) navigation.popTo('Shipment', { id: shipmentId, tab: 'issues' });
    else navigation.goBack();
  }

  return (
    <EvidenceScreen
      shipmentId={shipmentId}
      form={form}
      title={t('issues.report')}
      photoLabel={t('issues.photos')}
      maxPhotos={MAX_PHOTOS.issue}
      submitLabel={t('issues.send')}
      actionOf={(report, at) => ({
        endpoint: 'reportIssue',
        request: { input: { ...report, at } },
        shipmentId,
        label: { key: 'issues.queued', values: { category: report.category } },
      })}
      onQueued={leave}
    >
      <ChoiceGroup
        ref={category.ref}
        variant="tiles"
        label={t('issues.whatHappened')}
        options={ISSUE_CATEGORIES.map((value) => ({
          value,
          label: t(`issues.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={category.value}
        onChange={category.onChange}
        error={fieldState.error && t('issues.needsCategory')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('issues.description')}
        placeholder={category.value && t(`issues.prompt.${category.value}`)}
        optional={category.value !== 'other'}
        multiline
      />
    </EvidenceScreen>
  );
}
