import type { ImportColumn } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

interface UnusedColumnsProps {
  columns: ImportColumn[];
  onMatch: () => void;
}

/** Nothing that a file holds is dropped without a word. */
export function UnusedColumns({ columns, onMatch }: UnusedColumnsProps): ReactNode {
  const { t } = useTranslation();
  const headings = columns
    .filter(({ field, sample }) => !field && sample)
    .map(({ heading, letter }) => heading || t('importing.columns.letter', { letter }))
    .join(', ');
  if (!headings) return null;

  return (
    <Banner
      tone="neutral"
      message={t('importing.columns.unused', { headings })}
      action={{ label: t('importing.columns.title'), onPress: onMatch }}
    />
  );
}
