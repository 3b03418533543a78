import { townOf, type Stop } from '@wayload/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Badge, Icon, Row, Stack, StopMarker, Text, type IconName } from '../../ui';
import { DelayNote } from '../home/DelayNote';
import { dotted } from '../home/summary-words';
import { CallButton } from './CallButton';

export function StopDetails({ stop, now }: { stop: Stop; now: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { kind, eta, arrivedAt, doneAt, outcome, gateRef, contactName, contactPhone } = stop;
  const site = stop.siteName ?? townOf(stop);
  const at = (instant: string): { time: string } => ({
    time: formats.moment(instant, now, stop.timeZone),
  });

  return (
    <Row gap="md" align="start">
      <StopMarker
        kind={kind}
        number={stop.seq}
        done={doneAt !== null && outcome !== 'not_carried_out'}
      />
      <Stack gap="sm" grow>
        <Stack gap="xxs">
          <Text variant="overline" color="secondary">
            {t(`common.stopKind.${kind}`)}
          </Text>
          <Text variant="subtitle" heading={3} selectable>
            {site}
          </Text>
          {site !== stop.address && (
            <Text variant="small" color="secondary" selectable>
              {stop.address}
            </Text>
          )}
        </Stack>
        <Stack gap="xs">
          <Line
            icon="calendar"
            text={t('shipment.stop.window', { time: formats.window(stop, now) })}
          />
          {eta && stop.status === 'pending' ? (
            <Row wrap>
              <Line icon="clock" text={t('home.when.eta', at(eta))} />
              <DelayNote eta={eta} windowTo={stop.windowTo} now={now} />
            </Row>
          ) : null}
          <Line icon="map-pin" text={arrivedAt && t('shipment.stop.arrived', at(arrivedAt))} />
          {(outcome === 'complete' || outcome === 'partial') && (
            <Line icon="check-circle" text={doneAt && t(`shipment.stop.${kind}`, at(doneAt))} />
          )}
          <Line icon="hash" text={gateRef && `${t('shipment.term.gateRef')} ${gateRef}`} />
          <Line icon="user" text={dotted(contactName, contactPhone)} />
        </Stack>
        {outcome && outcome !== 'complete' && (
          <Badge tone="danger" icon="alert-triangle" label={t(`shipment.exception.${outcome}`)} />
        )}
      </Stack>
      {contactPhone ? <CallButton name={contactName ?? site} phone={contactPhone} /> : null}
    </Row>
  );
}

function Line({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  return text ? (
    <Row>
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="small" selectable>
        {text}
      </Text>
    </Row>
  ) : null;
}
