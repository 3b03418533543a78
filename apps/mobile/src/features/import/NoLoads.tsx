import { headingOf, type ImportPreview } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../ui';

interface NoLoadsProps {
  preview: ImportPreview;
  onMatch: () => void;
}

export function NoLoads({ preview: { missing, columns }, onMatch }: NoLoadsProps): ReactElement {
  const { t } = useTranslation();
  const headings = missing.map((field) => headingOf(field, t)).join(', ');

  return headings && columns.some(({ sample }) => sample) ? (
    <EmptyState
      icon="columns"
      tone="warning"
      title={t('importing.columns.missing')}
      message={t('importing.columns.missingHint', { headings })}
      action={<Button label={t('importing.columns.title')} onPress={onMatch} />}
    />
  ) : (
    <EmptyState
      icon="inbox"
      title={t('importing.empty.title')}
      message={t('importing.empty.hint')}
    />
  );
}
