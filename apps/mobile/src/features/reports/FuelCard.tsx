import type { Period } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { ChartBar } from '../../ui/ChartBar';
import { joinDetails } from '../../ui/join-details';
import { FuelExportButton } from '../export/FuelExportButton';
import type { ReportPartProps } from './opened-figure';
import { Ranking } from './Ranking';
import { ReportCard } from './ReportCard';

export function FuelCard({
  report: { vehicles },
  period,
  onOpen,
}: ReportPartProps & { period: Period }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const most = Math.max(...vehicles.map((vehicle) => vehicle.litres));

  return (
    <ReportCard name="fuel" action={<FuelExportButton period={period} />}>
      <Ranking entries={vehicles}>
        {({ key, plate, fuelStops, litres, consumption }) => {
          const tally = t('reports.fuel.stops', { count: fuelStops });
          const summary = joinDetails(formats.litres(litres), tally);
          const thirst = consumption
            ? t('reports.fuel.consumption', {
                litres: formats.litres(consumption.litresPer100Km),
                distance: formats.km(consumption.overKm),
              })
            : t('reports.fuel.unmeasured');
          return (
            <ChartBar
              label={plate}
              figure={formats.litres(Math.round(litres))}
              share={litres / most}
              note={joinDetails(thirst, tally)}
              onPress={() => onOpen({ figure: 'fuel', key, title: plate, summary })}
            />
          );
        }}
      </Ranking>
    </ReportCard>
  );
}
