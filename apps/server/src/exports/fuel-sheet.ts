import {
  formatMemberName,
  translatorFor,
  toWallClock,
  type FuelStop,
  type Period,
} from '@wayload/core';
import { timeZoneAt } from '@wayload/core/booking';
import type { MemberContext } from '../platform/context';
import type { Numbered } from '../platform/paging';
import { FUEL_STOPS_IN_PERIOD } from '../reports/fuel-sql';
import { queryPeriod } from '../reports/period-query';
import { pageByPage } from './page-by-page';
import type { Spreadsheet } from './sheet-reply';

interface Filling extends Numbered<Pick<FuelStop, 'at' | 'litres' | 'odometerKm' | 'lat' | 'lng'>> {
  ref: string;
  plate: string;
  driverName: string | null;
  tripTimeZone: string;
}

const OLDEST_FIRST = `
  select serial, at, litres, odometer_km as "odometerKm", lat, lng, ref, plate,
         time_zone as "tripTimeZone",
         (select name from users where id = f.driver_id and deleted_at is null) as "driverName"
  from ${FUEL_STOPS_IN_PERIOD} f
  where (at, serial) > ($5, $6) order by at, serial limit $7`;

export function buildFuelSheet(context: MemberContext, period: Period): Spreadsheet<Filling> {
  const { language } = context.viewer;
  const t = translatorFor(language);
  return {
    name: t('exporting.fuelStops.name'),
    language,
    columns: [
      { heading: t('exporting.column.time'), kind: 'time', value: timeAtThePump },
      { heading: t('exporting.column.plate'), value: ({ plate }) => plate },
      {
        heading: t('exporting.column.driver'),
        width: 24,
        value: ({ driverName }) => formatMemberName(driverName, t),
      },
      { heading: t('exporting.column.litres'), kind: 'number', value: ({ litres }) => litres },
      {
        heading: t('exporting.column.odometerKm'),
        kind: 'number',
        value: ({ odometerKm }) => odometerKm,
      },
      { heading: t('exporting.column.ref'), value: ({ ref }) => ref },
      { heading: t('exporting.column.lat'), kind: 'number', value: ({ lat }) => lat },
      { heading: t('exporting.column.lng'), kind: 'number', value: ({ lng }) => lng },
    ],
    rows: pageByPage<Filling>((last, limit) =>
      queryPeriod(context, period, OLDEST_FIRST, [
        last?.at ?? '-infinity',
        last?.serial ?? 0,
        limit,
      ]),
    ),
  };
}

function timeAtThePump({ at, lat, lng, tripTimeZone }: Filling): string {
  return toWallClock(at, lat === null || lng === null ? tripTimeZone : timeZoneAt({ lat, lng }));
}
