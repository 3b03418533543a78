import type { FuelStop } from '@wayload/core';
import { compact, isNil, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { SyncBadge, type Entry } from '../../outbox';
import { Divider, Row, Stack, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { PhotoStrip } from '../photos/PhotoStrip';

interface FuelStopRowProps {
  filling: Pick<FuelStop, 'litres' | 'at'> & Partial<FuelStop>;
  driver?: string;
  receipts: string[];
  sync?: Entry['state'];
}

export function FuelStopRow({ filling, driver, receipts, sync }: FuelStopRowProps): ReactElement {
  const formats = useFormats();
  const now = useNow();
  const { litres, odometerKm, lat, lng, at } = filling;
  const details = compact([
    joinDetails(upperFirst(formats.moment(at, now)), driver),
    !isNil(lat) && !isNil(lng) && `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
  ]);

  return (
    <>
      <Divider />
      <Row gap="md" align="start">
        <Stack gap="xxs" grow>
          <Row align="baseline" wrap>
            <Text variant="subtitle">{formats.litres(litres)}</Text>
            {!isNil(odometerKm) && <Text variant="small">{formats.km(odometerKm)}</Text>}
          </Row>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="secondary" selectable>
              {detail}
            </Text>
          ))}
          {sync && <SyncBadge state={sync} />}
        </Stack>
        <PhotoStrip photos={receipts} />
      </Row>
    </>
  );
}
