import type { Notification, Translate } from '@wayload/core';
import { differenceBy, noop, uniq } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api';
import type { LocalAlert, Notifier } from '../../device/notifier-types';
import { useIsInFront } from '../live/use-is-in-front';
import { claimUnalerted } from './alerted';

/** So many at once make a single alert. */
const BURST = 5;
const POLL_WHILE_HIDDEN_MS = 30_000;

/**
 * Alerts to whatever is new at the top of the list. Stream, gateway and polling only have that
 * list fetched again, so it doesn't matter how many of them bring the news.
 */
export function useLocalAlerts(notifier: Notifier): void {
  const { t } = useTranslation();
  const inFront = useIsInFront();
  const newest = useApiQuery(
    'listNotifications',
    { input: { limit: BURST } },
    { refetchInterval: !inFront && POLL_WHILE_HIDDEN_MS, refetchIntervalInBackground: true },
  ).data?.items;
  const known = useRef(newest);

  useEffect(() => {
    if (!newest) return;
    const news = differenceBy(newest, known.current ?? newest, ({ id }) => id);
    known.current = newest;
    if (news.length > 0) alertTo(news, notifier, t).catch(noop);
  }, [newest, notifier, t]);
}

async function alertTo(news: Notification[], notifier: Notifier, t: Translate): Promise<void> {
  const unalerted = await claimUnalerted(news.filter(({ read }) => !read));
  for (const alert of alertsFor(unalerted, t)) await notifier.show(alert);
}

function alertsFor(news: Notification[], t: Translate): LocalAlert[] {
  const channelName = t('notifications.alerts.channel');
  if (news.length >= BURST) {
    const title = t('notifications.alerts.several');
    const body = uniq(news.map((each) => each.title)).join(' · ');
    return [{ tag: 'several', title, body, channelName, target: { link: '/notifications' } }];
  }
  return news
    .map(({ id, title, body, link }) => ({
      tag: id,
      title,
      body,
      channelName,
      target: { link, notificationId: id },
    }))
    .reverse();
}
