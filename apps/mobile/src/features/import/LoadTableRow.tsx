import { totalWeightKg } from '@wayload/core';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { TableRow, Text, type TableColumn } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { routeInWords, rowNumbersOf, windowInWords } from './load-words';
import { LoadBadge } from './LoadBadge';
import type { LoadItemProps } from './LoadCard';
import { Remarks } from './Remarks';

const COLUMNS = [
  { key: 'rows', width: 76 },
  { key: 'route', flex: 2 },
  { key: 'pickup', flex: 1.5 },
  { key: 'delivery', flex: 1.5 },
  { key: 'weight', width: 110, align: 'end' },
  { key: 'state', width: 170, align: 'end' },
] as const;

type LoadColumn = TableColumn<(typeof COLUMNS)[number]['key']>;

/** A load that couldn't be read gives the room of the others to its errors. */
const ALWAYS_KNOWN: LoadColumn['key'][] = ['rows', 'route', 'state'];

export function useLoadColumns(): LoadColumn[] {
  const { t } = useTranslation();
  return useMemo(
    () => COLUMNS.map((column) => ({ ...column, label: t(`importing.column.${column.key}`) })),
    [t],
  );
}

export const LoadTableRow = memo(function LoadTableRow({
  load,
  now,
  columns,
  onOpen,
}: LoadItemProps & { columns: LoadColumn[] }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const booking = load.ready?.booking;
  const references = joinDetails(load.bookedAs?.ref, load.customerRef);

  return (
    <TableRow
      columns={columns.filter(({ key }) => booking || ALWAYS_KNOWN.includes(key))}
      onPress={booking && (() => onOpen(load))}
      cells={{
        rows: rowNumbersOf(load),
        route: (
          <>
            <Text variant="small" weight="semibold" numberOfLines={2}>
              {routeInWords(load, t)}
            </Text>
            {references ? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {references}
              </Text>
            ) : null}
            <Remarks load={load} />
          </>
        ),
        pickup: windowInWords(booking?.stops[0], formats, now),
        delivery: windowInWords(booking?.stops.at(-1), formats, now),
        weight: booking && formats.kg(totalWeightKg(booking.cargo)),
        state: <LoadBadge load={load} />,
      }}
    />
  );
});
