import { maxExactCount, SHIPMENT_STATUSES, type StatusCounts } from '@wayload/core';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillTabs } from '../../ui';
import { statusesUnder, type ListFilter, type StatusTab } from './use-list-filter';

const TABS: StatusTab[] = ['open', ...SHIPMENT_STATUSES, 'all'];

interface StatusPillsProps {
  filter: ListFilter;
  counts: StatusCounts | undefined;
}

export function StatusPills({ filter, counts }: StatusPillsProps): ReactElement {
  const { t } = useTranslation();
  const tabs = TABS.map((key) => ({
    key,
    label: key === 'open' || key === 'all' ? t(`home.tab.${key}`) : t(`common.status.${key}`),
    count: counts && countUnder(key, counts, maxExactCount(filter.criteria)),
  }));
  return (
    <PillTabs
      label={t('home.column.status')}
      tabs={tabs}
      value={filter.tab}
      onChange={filter.chooseTab}
    />
  );
}

function countUnder(tab: StatusTab, counts: StatusCounts, max: number): number | string {
  const count = sumBy(statusesUnder(tab), (status) => counts[status]);
  return count > max ? `${max}+` : count;
}
