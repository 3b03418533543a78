import type { EndpointName, Phrase } from '@wayload/core';
import type { CallOptions } from '../api/client';
import { problemIn } from '../api/failure';
import type { Courier } from './courier';
import { isTripEntry, type Action, type Entry } from './entry';
import { isRefusal } from './lane';
import { settleAgainstTrip } from './stranded';

const MAX_SERVER_ERRORS = 5;

/** Resolves once the entry is out of the way, whether it arrived or was set aside. */
export async function sendEntry(courier: Courier, entry: Entry): Promise<void> {
  const { outbox, api } = courier;
  const photo = entry.endpoint === 'uploadPhoto' ? entry.photos[0] : undefined;
  const form = photo === undefined ? undefined : await outbox.photoStore.formOf(photo);
  if (form === null) {
    return outbox.mark([entry.id], { state: 'refused', reason: { key: 'outbox.photoGone' } });
  }

  try {
    const answer = await perform(api, entry, { idempotencyKey: entry.id, form });
    courier.onAnswer(entry, answer);
    await outbox.acknowledge(entry.id, answer);
  } catch (error) {
    await setAsideOrRethrow(courier, entry, error);
    courier.onRefusal(entry);
  }
}

function perform<Name extends EndpointName>(
  api: Courier['api'],
  action: Action<Name>,
  options: CallOptions,
): Promise<unknown> {
  return api.call<Name>(action.endpoint, action.request, options);
}

async function setAsideOrRethrow(courier: Courier, entry: Entry, error: unknown): Promise<void> {
  const { outbox } = courier;
  if (problemIn(error)?.status === 500) {
    const serverErrors = entry.serverErrors + 1;
    await outbox.mark([entry.id], { serverErrors });
    if (serverErrors < MAX_SERVER_ERRORS) throw error;
  } else if (!isRefusal(error)) {
    throw error;
  } else if (isTripEntry(entry) && (await settleAgainstTrip(courier, entry))) {
    return;
  }
  await outbox.mark([entry.id], { state: 'refused', reason: reasonIn(error) });
}

function reasonIn(error: unknown): Phrase {
  const { fields = {}, detail = '' } = problemIn(error) ?? {};
  return { key: 'outbox.refusedBecause', values: { reason: Object.values(fields)[0] ?? detail } };
}
