import { useNavigation } from '@react-navigation/native';
import { shownStatusOf } from '@wayload/core';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { StatusBadge, TableRow, Text, useIsWide, type TableColumn } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { UnreadNote } from '../messages/UnreadNote';
import { RouteTitle } from './RouteTitle';
import { containerOf, extraStopsOf, partnerOn } from './summary-words';
import { WhenLine, type SummaryProps } from './WhenLine';

const COLUMNS = [
  { key: 'shipment', flex: 6 },
  { key: 'status', width: 156 },
  { key: 'when', flex: 5 },
  { key: 'partner', flex: 4 },
  { key: 'load', width: 180 },
] as const;

type ShipmentColumn = TableColumn<(typeof COLUMNS)[number]['key']>;

export function useShipmentColumns(): ShipmentColumn[] {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return useMemo(
    () =>
      COLUMNS.filter(({ key }) => isWide || key !== 'load').map((column) => ({
        ...column,
        label: t(`home.column.${column.key}`),
      })),
    [isWide, t],
  );
}

export const ShipmentRow = memo(function ShipmentRow({
  shipment,
  now,
  hasUnread,
  columns,
}: SummaryProps & { columns: ShipmentColumn[]; hasUnread?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const formats = useFormats();
  const { id, ref, customerRef, vehiclePlate, digest } = shipment;

  return (
    <TableRow
      columns={columns}
      onPress={() => navigation.navigate('Shipment', { id })}
      testID={`home-shipment-${id}`}
      cells={{
        shipment: (
          <>
            <Captioned caption={joinDetails(ref, customerRef, extraStopsOf(digest, t))}>
              <RouteTitle shipment={shipment} variant="small" />
            </Captioned>
            {hasUnread && <UnreadNote shipmentId={id} />}
          </>
        ),
        status: <StatusBadge status={shownStatusOf(shipment)} />,
        when: <WhenLine shipment={shipment} now={now} />,
        partner: (
          <Captioned caption={vehiclePlate}>
            <Text variant="small" numberOfLines={1}>
              {partnerOn(shipment, member, t)}
            </Text>
          </Captioned>
        ),
        load: (
          <Captioned caption={containerOf(digest, t)}>
            <Text variant="small">{formats.kg(digest.weightKg)}</Text>
          </Captioned>
        ),
      }}
    />
  );
});

function Captioned({
  caption,
  children,
}: {
  caption: string | null;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {children}
      {caption ? (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </>
  );
}
