import { useQueryClient } from '@tanstack/react-query';
import {
  isDrivenBy,
  MAX_NOTE_LENGTH,
  say,
  type FuelStop,
  type IssueReport,
  type Message,
  type Photo,
} from '@wayload/core';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { ReaderTimeZone, useFormats } from '../../device/locale';
import { useIsOutboxLoaded, useOutbox, useSending } from '../../outbox';
import { cacheFuelStop } from '../fuel/cache-fuel-stop';
import { cacheIssue } from '../issues/cache-issue';
import { absorbMessage } from '../messages/use-thread';
import { cachePhoto } from '../photos/cache-photo';
import { useLostTripWatch } from './lost-trips';
import { useServerTrips } from './use-trips';

/** Sends the queue, and watches for trips that are taken from the driver or given back. */
export function OutboxSender(): null {
  const { t } = useTranslation();
  const formats = useFormats();
  const zone = use(ReaderTimeZone);
  const client = useQueryClient();
  const outbox = useOutbox();
  const isOutboxLoaded = useIsOutboxLoaded();
  const member = useMember();
  const { data: trips, dataUpdatedAt } = useServerTrips();

  useSending({
    onAnswer(entry, response) {
      if (entry.endpoint === 'sendMessage') absorbMessage(client, response as Message);
      if (entry.endpoint === 'reportIssue') cacheIssue(client, response as IssueReport, member);
      if (entry.endpoint === 'confirmFuelStop') cacheFuelStop(client, response as FuelStop);
      if (entry.endpoint === 'uploadPhoto') cachePhoto(client, entry, response as Photo);
    },
    describeStranded: (events) =>
      [
        t('outbox.stranded.intro', { zone }),
        ...events.map(({ at, label }) => `${formats.moment(at)} · ${say(t, label)}`),
      ]
        .join('\n')
        .slice(0, MAX_NOTE_LENGTH),
  });

  useLostTripWatch(trips?.items);
  useEffect(() => {
    if (!isOutboxLoaded) return;
    for (const trip of trips?.items ?? []) {
      if (isDrivenBy(member.id, trip)) void outbox.resume(trip.id);
    }
  }, [isOutboxLoaded, trips, dataUpdatedAt, outbox, member.id]);

  return null;
}
