import type { Shipment, TimelineEntry } from '@wayload/core';
import { groupBy, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { IconTile, Row, Stack, statusTones, Text, type IconName, type Tone } from '../../ui';
import { AmendmentChanges } from './AmendmentChanges';
import { bylineOf, titleOf } from './timeline-words';
import { TitledCard } from './TitledCard';

const MARKS: Record<TimelineEntry['type'], { icon: IconName; tone?: Tone }> = {
  booked: { icon: 'plus' },
  accepted: { icon: 'check' },
  rejected: { icon: 'x' },
  cancelled: { icon: 'slash' },
  amended: { icon: 'edit-3', tone: 'warning' },
  assigned: { icon: 'user-check' },
  released: { icon: 'user-minus', tone: 'warning' },
  started: { icon: 'truck' },
  arrived: { icon: 'map-pin' },
  done: { icon: 'package' },
  proof_added: { icon: 'edit-2' },
  delivered: { icon: 'flag' },
  abandoned: { icon: 'slash', tone: 'danger' },
};

/** Everything that happened, by day, the latest first. */
export function Timeline({ shipment }: { shipment: Shipment }): ReactElement[] {
  const formats = useFormats();
  const now = useNow();
  const days = groupBy(sortBy(shipment.timeline, ['at']).reverse(), ({ at }) =>
    formats.day(at, now),
  );

  return Object.entries(days).map(([day, entries]) => (
    <TitledCard key={day} title={day}>
      <Stack gap="lg" role="list">
        {entries.map((entry, index) => (
          <Happening key={entries.length - index} entry={entry} shipment={shipment} />
        ))}
      </Stack>
    </TitledCard>
  ));
}

function Happening({
  entry,
  shipment,
}: {
  entry: TimelineEntry;
  shipment: Shipment;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const amendment = shipment.amendments.find(({ id }) => id === entry.amendmentId);

  return (
    <Row gap="md" align="start" role="listitem">
      <IconTile tone={statusTones[entry.status]} {...MARKS[entry.type]} size={32} round />
      <Stack gap="sm" grow>
        <Row align="start">
          <Stack gap="none" grow>
            <Text variant="small" weight="semibold">
              {titleOf(entry, shipment, t)}
            </Text>
            <Text variant="caption" color="secondary">
              {bylineOf(entry, shipment, t)}
            </Text>
          </Stack>
          <Text variant="caption" color="secondary">
            {formats.time(entry.at)}
          </Text>
        </Row>
        {entry.reason ? (
          <Text variant="small" selectable>
            {entry.reason}
          </Text>
        ) : null}
        {amendment && <AmendmentChanges amendment={amendment} shipment={shipment} />}
      </Stack>
    </Row>
  );
}
