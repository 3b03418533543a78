import type { StatusCounts } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../ui';
import type { ListFilter } from './use-list-filter';

interface NoShipmentsProps {
  filter: ListFilter;
  counts: StatusCounts;
}

export function NoShipments({ filter, counts }: NoShipmentsProps): ReactElement {
  const { t } = useTranslation();

  if (filter.tab !== 'all' && Object.values(counts).some(Boolean)) {
    return (
      <EmptyState
        icon="inbox"
        title={t('home.noneInStatus.title')}
        message={t('home.noneInStatus.hint')}
        action={
          <Button
            variant="outline"
            label={t('home.noneInStatus.action')}
            onPress={() => filter.chooseTab('all')}
          />
        }
      />
    );
  }
  if (Object.values(filter.criteria).some(Boolean)) {
    return (
      <EmptyState
        icon="search"
        title={t('home.noMatches.title')}
        message={t('home.noMatches.hint')}
        action={
          <Button variant="outline" label={t('home.noMatches.action')} onPress={filter.clear} />
        }
      />
    );
  }
  return <EmptyState icon="package" title={t('home.empty.title')} message={t('home.empty.hint')} />;
}
