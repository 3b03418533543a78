import { isCarriedOut, siteNameOf, type Shipment, type Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Row, Stack, StopMarker, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { DelayNote } from '../home/DelayNote';
import { StopProof } from '../proof/StopProof';
import { CallButton } from './CallButton';
import { IconLine } from './IconLine';
import { RecordForDriver } from './RecordForDriver';
import { StopTimes } from './StopTimes';

interface StopDetailsProps {
  shipment: Shipment;
  stop: Stop;
  now: string;
}

export function StopDetails({ shipment, stop, now }: StopDetailsProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { kind, eta, gateRef, contactName, contactPhone } = stop;
  const site = siteNameOf(stop);

  return (
    <Row gap="md" align="start">
      <StopMarker kind={kind} number={stop.seq} done={isCarriedOut(stop)} />
      <Stack gap="sm" grow>
        <Stack gap="xxs">
          <Text variant="overline" color="secondary">
            {t(`common.stopKind.${kind}`)}
          </Text>
          <Text variant="subtitle" heading={2} selectable>
            {site}
          </Text>
          {site !== stop.address && (
            <Text variant="small" color="secondary" selectable>
              {stop.address}
            </Text>
          )}
        </Stack>
        <Stack gap="xs">
          <IconLine
            icon="calendar"
            text={t('shipment.stop.window', { time: formats.window(stop, now) })}
          />
          {eta && stop.status === 'pending' ? (
            <Row wrap>
              <IconLine
                icon="clock"
                text={t('home.when.eta', { time: formats.moment(eta, now, stop.timeZone) })}
              />
              <DelayNote eta={eta} windowTo={stop.windowTo} now={now} />
            </Row>
          ) : null}
          <StopTimes stop={stop} now={now} />
          <IconLine icon="hash" text={gateRef && `${t('shipment.term.gateRef')} ${gateRef}`} />
          <IconLine icon="user" text={joinDetails(contactName, contactPhone)} />
        </Stack>
        <StopProof shipment={shipment} stop={stop} />
        <RecordForDriver shipment={shipment} stop={stop} />
      </Stack>
      <CallButton name={contactName ?? site} phone={contactPhone} />
    </Row>
  );
}
