import type { Period } from '@wayload/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Row, Stack, useIsDesk } from '../../ui';
import { FuelCard } from './FuelCard';
import { IssuesCard } from './IssuesCard';
import type { ReportPartProps } from './opened-figure';
import { PunctualityCard } from './PunctualityCard';
import { ReportTotals } from './ReportTotals';
import { WaitingCard } from './WaitingCard';
import { WeeksCard } from './WeeksCard';

export function ReportCharts({
  period,
  ...part
}: ReportPartProps & { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { totals, vehicles } = part.report;
  const fuel = vehicles.length > 0 && <FuelCard {...part} period={period} />;

  if (totals.loads === 0) {
    return (
      <>
        <EmptyState
          icon="bar-chart-2"
          title={t('reports.empty.title')}
          message={t('reports.empty.hint')}
        />
        <Abreast>{fuel}</Abreast>
      </>
    );
  }
  return (
    <>
      <ReportTotals {...part} />
      <Abreast>
        <WeeksCard {...part} />
      </Abreast>
      <Abreast>
        <PunctualityCard {...part} />
        <WaitingCard {...part} />
      </Abreast>
      <Abreast>
        <IssuesCard {...part} />
        {fuel}
      </Abreast>
    </>
  );
}

function Abreast({ children }: { children: ReactNode }): ReactElement {
  const Line = useIsDesk() ? Row : Stack;
  return (
    <Line gap="md" align="stretch">
      {children}
    </Line>
  );
}
