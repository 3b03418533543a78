import { totalWeightKg, townOf, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import {
  Card,
  Divider,
  Fact,
  IconTile,
  Row,
  ScreenTitle,
  Stack,
  StatusBadge,
  StopMarker,
  Text,
} from '../../ui';

export function Confirmation({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const { stops, carrierName } = shipment;
  const isOwnFleet = shipment.carrierWorkspaceId === shipment.ownerWorkspaceId;
  const ends = stops.filter(({ seq }) => seq === 1 || seq === stops.length);

  return (
    <>
      <Stack align="center" padding="lg">
        <IconTile icon="check" tone="success" size={96} round />
        <ScreenTitle align="center">{t('booking.booked.title')}</ScreenTitle>
        <Text color="secondary" align="center">
          {isOwnFleet
            ? t('booking.booked.ownFleet')
            : t('booking.booked.sent', { carrier: carrierName })}
        </Text>
      </Stack>
      <Card>
        <Row justify="between" wrap>
          <Text variant="title" selectable>
            {shipment.ref}
          </Text>
          <StatusBadge status={shipment.status} />
        </Row>
        {ends.map((stop) => (
          <Row key={stop.id} gap="md">
            <StopMarker kind={stop.kind} number={stop.seq} />
            <Stack gap="none" grow>
              <Text weight="semibold">{townOf(stop)}</Text>
              <Text variant="caption" color="secondary">
                {formats.window(stop, now)}
              </Text>
            </Stack>
          </Row>
        ))}
        <Divider />
        <Fact label={t('shipment.cargo')} value={formats.kg(totalWeightKg(shipment.cargo))} />
      </Card>
    </>
  );
}
