import { writePosition, type PreviewLoad } from '@wayload/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Card, Fact, Row, Sheet, Stack, StopMarker, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { useCarriers } from '../booking/parties/use-carriers';
import { containerFacts } from '../shipment/cargo-words';
import { CargoCard } from '../shipment/CargoCard';
import { routeInWords, rowsInWords, windowInWords } from './load-words';
import { Remarks } from './Remarks';

interface LoadSheetProps {
  load: PreviewLoad | undefined;
  onClose: () => void;
}

/** All of a load, as it was understood. */
export function LoadSheet({ load, onClose }: LoadSheetProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const carriers = useCarriers();
  if (!load?.ready) return null;

  const { booking } = load.ready;
  const carrier = carriers.choices.find(({ value }) => value === booking.carrierWorkspaceId);
  const terms = [
    ['customerRef', booking.customerRef],
    ['shipper', compact(Object.values(booking.shipper)).join('\n')],
    ['consignee', compact(Object.values(booking.consignee)).join('\n')],
    ...(booking.container ? containerFacts(booking.container, t, formats) : []),
    ['notes', booking.notes],
  ] as const;

  return (
    <Sheet
      visible
      title={routeInWords(load, t)}
      subtitle={joinDetails(rowsInWords(load, t), load.bookedAs?.ref)}
      onClose={onClose}
    >
      <Remarks load={load} />
      <Card>
        {booking.stops.map((stop, index) => (
          <Row key={index} gap="md" align="start">
            <StopMarker kind={stop.kind} number={index + 1} />
            <Stack gap="xxs" grow>
              <Text weight="semibold">{stop.siteName ?? stop.address}</Text>
              <Text variant="small">{windowInWords(stop, formats)}</Text>
              <Text variant="caption" color="secondary" selectable>
                {joinDetails(
                  stop.siteName && stop.address,
                  writePosition(stop),
                  stop.contactName,
                  stop.contactPhone,
                  stop.gateRef,
                )}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
      <CargoCard cargo={booking.cargo} />
      <Card>
        {carrier && <Fact label={t('common.workspaceKind.carrier')} value={carrier.label} />}
        {terms.map(([term, words]) =>
          words ? <Fact key={term} label={t(`shipment.term.${term}`)} value={words} /> : null,
        )}
      </Card>
    </Sheet>
  );
}
