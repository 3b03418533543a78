import type { Duty, FleetVehicle } from '@wayload/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { joinDetails } from '../../ui/join-details';

interface VehicleWords {
  trailerOf: (vehicle: FleetVehicle) => string;
  trackerOf: (vehicle: FleetVehicle) => string;
  timingOf: (duty: Duty) => string;
}

export function useVehicleWords(): VehicleWords {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();

  return {
    trailerOf: ({ trailerPlate: plate }) =>
      plate ? t('fleet.trailer', { plate }) : t('fleet.noTrailer'),
    trackerOf({ tracker }) {
      if (!tracker) return t('fleet.tracker.setUp');
      if (!tracker.heardAt) return t('fleet.tracker.silent');
      return t('fleet.tracker.heard', { age: formats.age(tracker.heardAt, now) });
    },
    timingOf: ({ ref, eta, digest: { origin, destination } }) =>
      joinDetails(
        ref,
        eta
          ? t('fleet.eta', { time: formats.moment(eta, now, destination.timeZone) })
          : t('fleet.pickup', { time: formats.window(origin, now) }),
      ),
  };
}
