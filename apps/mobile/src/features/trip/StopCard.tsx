import { siteNameOf, type Shipment, type Stop } from '@wayload/core';
import { compact, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Card, Divider, Fact, Row, Stack, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { CallButton } from '../shipment/CallButton';
import { loadOf } from '../shipment/cargo-words';

// About two lines. A longer name is set smaller, to keep the buttons below it on the screen.
const MAX_DISPLAY_NAME_LENGTH = 32;

/** What a driver needs to find a stop and get through its gate. */
export function StopCard({ trip, stop }: { trip: Shipment; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const name = siteNameOf(stop);
  const releaseRef = stop.kind === 'pickup' ? trip.container?.releaseRef : null;
  const contact = compact([stop.contactName, stop.contactPhone]);

  return (
    <Card variant="dark" testID="trip-stop-card">
      <Stack gap="xs">
        <Text variant="overline" color="secondary">
          {t(`common.stopKind.${stop.kind}`)}
        </Text>
        <Text variant="subtitle">{upperFirst(formats.window(stop, now))}</Text>
        <Text variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'} heading={2}>
          {name}
        </Text>
        {name !== stop.address && (
          <Text variant="lead" color="neutral" selectable>
            {stop.address.replace(', ', ',\n')}
          </Text>
        )}
      </Stack>
      <Divider />
      <Row wrap align="start" gap="xl">
        {stop.gateRef && (
          <Fact variant="stacked" label={t('shipment.term.gateRef')} value={stop.gateRef} />
        )}
        {releaseRef && (
          <Fact variant="stacked" label={t('shipment.term.releaseRef')} value={releaseRef} />
        )}
        <Fact
          variant="stacked"
          label={t(trip.container ? 'common.shipmentType.container' : 'shipment.cargo')}
          value={loadOf(trip, t)}
        />
      </Row>
      {contact.length > 0 && (
        <Row>
          <Text color="neutral" selectable grow>
            {joinDetails(...contact)}
          </Text>
          <CallButton name={stop.contactName} phone={stop.contactPhone} />
        </Row>
      )}
    </Card>
  );
}
