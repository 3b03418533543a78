import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { endpoints } from '@wayload/core';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { absorbWrite, refreshTopic, useApi, useUser } from '../api';
import type { Courier } from './courier';
import { watchOtherTabs } from './other-tabs';
import { startSending } from './start-sending';
import { useOutbox } from './use-outbox';

/** Sends the signed-in user's queue for as long as the caller is mounted. */
export function useSending({
  describeStranded,
  onAnswer,
}: Pick<Courier, 'describeStranded' | 'onAnswer'>): void {
  const outbox = useOutbox();
  const api = useApi();
  const client = useQueryClient();
  const { id: userId } = useUser();
  const describe = useEffectEvent(describeStranded);
  const passOn = useEffectEvent(onAnswer);

  useEffect(() => {
    const sending = new AbortController();
    const { signal } = sending;
    const hurry = startSending(
      {
        outbox,
        api,
        userId,
        describeStranded: (events) => describe(events),
        onAnswer(entry, answer) {
          passOn(entry, answer);
          absorbWrite(client, endpoints[entry.endpoint], answer);
        },
        onRefusal: ({ shipmentId }) =>
          void refreshTopic(client, { topic: 'shipments', id: shipmentId }),
      },
      signal,
    );

    for (const manager of [onlineManager, focusManager]) {
      signal.addEventListener(
        'abort',
        manager.subscribe((isBack) => isBack && hurry()),
      );
    }
    watchOtherTabs(outbox.entries.mirror, signal);
    watchOtherTabs(outbox.pings.mirror, signal);
    outbox.forgetLongSent().catch(noop);
    return () => sending.abort();
  }, [outbox, api, client, userId]);
}
