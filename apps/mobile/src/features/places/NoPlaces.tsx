import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

export function NoPlaces({ typed }: { typed: string }): ReactElement {
  const { t } = useTranslation();
  return typed.trim() ? (
    <EmptyState icon="search" title={t('places.noMatch')} message={t('places.noMatchHint')} />
  ) : (
    <EmptyState icon="book" title={t('places.none')} message={t('places.noneHint')} />
  );
}
