import { isSilent, minutesLate, type Coordinates, type Shipment, type Stop } from '@wayload/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../device/locale';
import { maxFontScales, radius, space, Text, themedStyles, useIsDesk } from '../../ui';
import { FreightMap, type TruckTone } from '../../ui/map';
import { useTrail } from './use-trail';

export function TripMap({ shipment, now }: { shipment: Shipment; now: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const isDesk = useIsDesk();
  const trail = useTrail(shipment);

  const { id, ref, stops, position } = shipment;
  const isRunning = shipment.status === 'in_transit';
  const truck = isRunning ? position : null;
  const tone = toneOf(shipment, now);
  const content = useMemo(
    () => ({
      stops: stops.map(({ lat, lng, kind, status, outcome }) => ({
        lat,
        lng,
        kind,
        done: status === 'done' && outcome !== 'not_carried_out',
      })),
      trucks: truck ? [{ id, lat: truck.lat, lng: truck.lng, tone }] : [],
      onward: wayOnward(stops, position).map(({ lat, lng }) => ({ lat, lng })),
    }),
    [id, stops, position, truck, tone],
  );

  return (
    <View>
      <FreightMap
        {...content}
        trail={trail}
        label={t('tracking.map', { ref })}
        style={isDesk ? styles.deskMap : styles.phoneMap}
      />
      {isRunning && (
        <View style={[styles.age, tone === 'silent' && styles.silent]}>
          <Text
            variant="badge"
            maxFontSizeMultiplier={maxFontScales.header}
            color={tone === 'silent' ? 'warning' : 'primary'}
          >
            {truck
              ? t(tone === 'silent' ? 'tracking.lastSeen' : 'tracking.updated', {
                  age: formats.age(truck.at, now),
                })
              : t('tracking.noPosition')}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Without a position, the whole route stands in for the way driven too. */
function wayOnward(stops: Stop[], position: Coordinates | null): Coordinates[] {
  return position ? [position, ...stops.filter(({ status }) => status !== 'done')] : stops;
}

function toneOf({ position, stops }: Shipment, now: string): TruckTone {
  if (isSilent(position, now)) return 'silent';
  const isLate = stops.some(
    ({ status, eta, windowTo }) => status === 'pending' && eta && minutesLate(eta, windowTo) > 0,
  );
  return isLate ? 'late' : 'moving';
}

const useStyles = themedStyles((palette) => ({
  phoneMap: { height: 240 },
  deskMap: { height: 360 },
  age: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
  silent: { backgroundColor: palette.tones.warning.fill },
}));
