import { readPosition, roadKm } from '@wayload/core';
import { runningTotalsOf } from '@wayload/core/booking';
import { sumBy } from 'es-toolkit';
import { use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats, useLanguage } from '../../../device/locale';
import { Card, Fact, Row } from '../../../ui';
import { FreightMap } from '../../../ui/map';
import { DistanceTile } from '../../tracking/DistanceTile';
import { TypedSoFar } from '../LiveBooking';

/** A wrong position is hard to see in figures, and plain on a map. */
export function RoutePreview(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const { stops, cargo } = use(TypedSoFar);
  const route = useMemo(
    () =>
      stops.flatMap(({ kind, position }, index) => {
        const reading = readPosition(position, language);
        return 'value' in reading ? [{ ...reading.value, kind, number: index + 1 }] : [];
      }),
    [stops, language],
  );
  if (route.length < 2) return null;

  const distanceKm = sumBy(route, (stop, index) => roadKm(route[index - 1] ?? stop, stop));
  return (
    <Card padding="none" gap="none">
      <FreightMap
        label={t('shipment.term.route')}
        stops={route}
        onward={route}
        style={styles.map}
      />
      <Row wrap padding="lg" align="stretch">
        <DistanceTile label={t('booking.distance')} km={distanceKm} />
        <Fact
          variant="tile"
          grow
          label={t('booking.cargo.weight')}
          value={formats.kg(runningTotalsOf(cargo, { language }).weightKg)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });
