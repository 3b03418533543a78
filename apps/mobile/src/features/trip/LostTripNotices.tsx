import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';
import { useLostTrips } from './lost-trips';

/** `except` is the trip on screen, which tells of its own end. */
export function LostTripNotices({ except }: { except?: string }): ReactNode {
  const { t } = useTranslation();
  const { lost, dismiss } = useLostTrips();

  return lost
    .filter(({ id }) => id !== except)
    .map(({ id, ref, route, how }) => (
      <Banner
        key={id}
        tone="danger"
        title={t(`trip.lost.${how}`, { ref })}
        message={t('trip.lost.advice', { route })}
        action={{ label: t('trip.lost.dismiss'), onPress: () => dismiss(id) }}
      />
    ));
}
