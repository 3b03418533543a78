import { useIsFocused } from '@react-navigation/native';
import { PERIOD_PRESETS } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, OfflineBanner, useApiQuery } from '../../api';
import { useFormats } from '../../device/locale';
import { PillTabs, Screen } from '../../ui';
import { useSectionBack } from '../sections/use-section-back';
import { CountedShipments } from './CountedShipments';
import type { OpenedFigure } from './opened-figure';
import { PeriodFields } from './PeriodFields';
import { ReportCharts } from './ReportCharts';
import { usePeriod, type PeriodTab } from './use-period';

const TABS: PeriodTab[] = [...PERIOD_PRESETS.map(({ name }) => name), 'custom'];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useSectionBack();
  const formats = useFormats();
  const isFocused = useIsFocused();
  const { tab, period, chooseTab, chooseDays } = usePeriod();
  const [opened, setOpened] = useState<OpenedFigure | null>(null);
  const query = useApiQuery('getReport', { input: period }, { subscribed: isFocused });

  return (
    <Screen
      title={t('common.section.reports')}
      onBack={goBack}
      subtitle={`${formats.day(period.from)} – ${formats.day(period.to)}`}
      width="wide"
      scrollKey={tab}
      pinned={
        <>
          <OfflineBanner />
          <PillTabs
            label={t('reports.period.label')}
            tabs={TABS.map((key) => ({ key, label: t(`reports.period.${key}`) }))}
            value={tab}
            onChange={chooseTab}
          />
        </>
      }
    >
      {tab === 'custom' && <PeriodFields initial={period} onChange={chooseDays} />}
      <Loaded query={query}>
        {(report) => <ReportCharts report={report} period={period} onOpen={setOpened} />}
      </Loaded>
      {/* The list steps aside for a shipment opened from it, and is there again on the way back. */}
      {opened && isFocused && (
        <CountedShipments opened={opened} period={period} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}
