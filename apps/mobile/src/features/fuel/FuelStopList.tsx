import { hasRight, getPersonName, type Shipment } from '@wayload/core';
import { compact, differenceBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useIsOffline, useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { useUnsent } from '../../outbox';
import { Banner, Card, Row, Text } from '../../ui';
import { FuelStopRow } from './FuelStopRow';

export function FuelStopList({ shipment }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOffline = useIsOffline();
  const maySee = hasRight('seeVehicleData', useMember(), shipment);
  const list = useApiList(
    'listFuelStops',
    { input: { shipmentId: shipment.id } },
    { enabled: maySee, whole: true },
  );
  const stored = (!list.isPlaceholderData && list.data) || [];
  const queued = useUnsent('confirmFuelStop', shipment.id).map(({ request, ...entry }) => ({
    ...entry,
    ...request.input,
    at: request.input.at ?? entry.at,
  }));
  // After a lost reply, the server already has what the queue still holds.
  const unsent = differenceBy(queued, stored, ({ at }) => at).reverse();
  const uploads = useUnsent('uploadPhoto', shipment.id);
  const total = sumBy([...unsent, ...stored], ({ litres }) => litres);

  if (!maySee) return null;
  if (list.isLoadingError && !isOffline) {
    const retry = { label: t('common.retry'), onPress: () => void list.refetch() };
    return <Banner tone="warning" message={t('fuel.notLoaded')} action={retry} />;
  }
  if (total === 0) return null;

  return (
    <Card aria-label={t('fuel.list')}>
      <Row justify="between" wrap>
        <Text variant="overline" color="secondary" heading={2}>
          {t('fuel.list')}
        </Text>
        <Text variant="label">{t('fuel.total', { litres: formats.litres(total) })}</Text>
      </Row>
      {unsent.map((filling) => (
        <FuelStopRow
          key={filling.id}
          filling={filling}
          receipts={filling.photos}
          sync={filling.state}
        />
      ))}
      {stored.map((filling) => {
        const upload = uploads.find(({ request }) => request.input?.fuelStopId === filling.id);
        return (
          <FuelStopRow
            key={filling.id}
            filling={filling}
            driver={getPersonName(shipment, filling.driverId, t)}
            receipts={upload?.photos ?? compact([filling.receiptUrl])}
            sync={upload?.state}
          />
        );
      })}
    </Card>
  );
}
