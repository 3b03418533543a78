import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { isStandingAt, townOf, type Stop } from '@wayload/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../ui';
import { useLocationStream } from './location-stream';

interface ArrivalPromptProps {
  stop: Stop;
  onArrived: () => void;
}

/** Asks "Arrived?" once the truck has stood near the stop, and never again for that stop. */
export function ArrivalPrompt({ stop, onArrived }: ArrivalPromptProps): null {
  const { t } = useTranslation();
  const client = useQueryClient();
  const isStanding = useLocationStream(({ reported }) => isStandingAt(stop, reported));
  const isDue = useIsFocused() && isStanding && stop.status === 'pending';
  const place = stop.siteName ?? townOf(stop);

  // The office may have moved the trip on while the question was open.
  const arriveAt = useEffectEvent((stopId: string) => {
    if (stop.id === stopId && stop.status === 'pending') onArrived();
  });

  useEffect(() => {
    if (!isDue || !isFirstPrompt(client, stop.id)) return;
    void confirm({
      title: t('tracking.arrival.title'),
      message: t('tracking.arrival.message', { place }),
      confirmLabel: t('tracking.arrival.yes'),
      cancelLabel: t('tracking.arrival.no'),
    }).then((hasArrived) => hasArrived && arriveAt(stop.id));
  }, [isDue, client, stop.id, place, t]);

  return null;
}

/** Noted in the user's stored cache, which outlasts a restart and ends with the sign-in. */
function isFirstPrompt(client: QueryClient, stopId: string): boolean {
  const queryKey = ['device', 'arrivalPrompted', { stopId }];
  const isFirst = !client.getQueryData(queryKey);
  client.setQueryData(queryKey, true);
  return isFirst;
}
