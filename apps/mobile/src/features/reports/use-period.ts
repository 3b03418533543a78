import { localDayOf, PERIOD_PRESETS, type Period } from '@wayload/core';
import { use, useState } from 'react';
import { ReaderTimeZone } from '../../device/locale';
import { useNow } from '../../device/use-now';

export type PeriodTab = (typeof PERIOD_PRESETS)[number]['name'] | 'custom';

export interface PeriodChoice {
  tab: PeriodTab;
  period: Period;
  chooseTab: (tab: PeriodTab) => void;
  chooseDays: (period: Period) => void;
}

export function usePeriod(): PeriodChoice {
  const today = localDayOf(useNow(), use(ReaderTimeZone));
  const [tab, setTab] = useState<PeriodTab>('twelveWeeks');
  const [days, chooseDays] = useState<Period>({ from: today, to: today });
  const period = PERIOD_PRESETS.find(({ name }) => name === tab)?.on(today) ?? days;

  function chooseTab(next: PeriodTab): void {
    chooseDays(period);
    setTab(next);
  }

  return { tab, period, chooseTab, chooseDays };
}
