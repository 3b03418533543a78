import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { EmptyState } from '../../ui';
import { ChartBar } from '../../ui/ChartBar';
import { joinDetails } from '../../ui/join-details';
import type { ReportPartProps } from './opened-figure';
import { Ranking } from './Ranking';
import { ReportCard } from './ReportCard';

export function WaitingCard({ report: { places }, onOpen }: ReportPartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const slowest = Math.max(1, ...places.map((place) => place.averageMinutes));

  return (
    <ReportCard name="waiting">
      {places.length === 0 && <EmptyState icon="clock" title={t('reports.waiting.none')} />}
      <Ranking entries={places}>
        {({ key, name, town, stops, averageMinutes, longestMinutes }) => {
          const title = town && !name.includes(town) ? `${name}, ${town}` : name;
          const average = formats.duration(averageMinutes);
          const tally = t('reports.waiting.stops', { count: stops });
          const summary = joinDetails(`${t('reports.total.waiting')}: ${average}`, tally);
          return (
            <ChartBar
              label={title}
              figure={average}
              share={averageMinutes / slowest}
              note={joinDetails(
                tally,
                stops > 1 &&
                  t('reports.waiting.longest', { duration: formats.duration(longestMinutes) }),
              )}
              onPress={() => onOpen({ figure: 'waiting', key, title, summary })}
            />
          );
        }}
      </Ranking>
    </ReportCard>
  );
}
