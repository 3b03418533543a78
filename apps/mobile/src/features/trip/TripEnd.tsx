import { tripEndOf, type Shipment, type TripEnding } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Card, Fact, IconTile, Stack, Text, type IconName, type Tone } from '../../ui';

const LOOKS: Record<TripEnding, { icon: IconName; tone: Tone }> = {
  delivered: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'x', tone: 'danger' },
  abandoned: { icon: 'slash', tone: 'danger' },
};

/** How a trip ended, and where its empty container goes. */
export function TripEnd({ trip }: { trip: Shipment }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const end = tripEndOf(trip);
  if (!end) return null;

  return (
    <>
      <Stack role="status" align="center" gap="sm" padding="lg">
        <IconTile {...LOOKS[end.type]} size={80} round />
        <Text variant="display" heading={2} align="center">
          {t(`trip.end.${end.type}.title`)}
        </Text>
        <Text color="secondary" align="center">
          {t(`trip.end.${end.type}.message`, { when: formats.moment(end.at, now) })}
        </Text>
      </Stack>
      {end.reason && <Fact variant="tile" label={t('trip.end.reason')} value={end.reason} />}
      {end.type === 'delivered' && trip.container && (
        <Card variant="dark">
          <Fact
            variant="stacked"
            label={t('trip.load.returnDepot')}
            value={trip.container.returnDepot}
          />
        </Card>
      )}
    </>
  );
}
