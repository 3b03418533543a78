import { round } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { PillTabs } from '../../ui';
import { ColumnChart } from '../../ui/ColumnChart';
import { joinDetails } from '../../ui/join-details';
import type { ReportPartProps } from './opened-figure';
import { ReportCard } from './ReportCard';

const MEASURES = ['loads', 'tonnes'] as const;

export function WeeksCard({ report, onOpen }: ReportPartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('loads');

  const columns = report.weeks.map(({ key, week, loads, weightKg }) => {
    const value = measure === 'loads' ? loads : weightKg / 1000;
    const title = t('reports.weeks.week', { week, monday: formats.day(key) });
    const summary = joinDetails(t('reports.loads', { count: loads }), formats.tonnes(weightKg));
    return {
      key,
      value,
      figure: formats.number(round(value, value < 100 ? 1 : 0)),
      label: t('reports.weeks.short', { week }),
      description: `${title}: ${summary}`,
      onPress: () => onOpen({ figure: 'loads', key, title, summary }),
    };
  });

  return (
    <ReportCard
      name="weeks"
      action={
        <PillTabs
          label={t('reports.weeks.title')}
          tabs={MEASURES.map((key) => ({ key, label: t(`reports.weeks.${key}`) }))}
          value={measure}
          onChange={setMeasure}
        />
      }
    >
      <ColumnChart columns={columns} />
    </ReportCard>
  );
}
