import type { EndpointName, Phrase } from '@wayload/core';
import { inRange } from 'es-toolkit';
import type { CallOptions } from '../api/client';
import { ApiFailure } from '../api/failure';
import type { Courier } from './courier';
import { isTripEntry, type Action, type Entry } from './entry';
import { isRefusal } from './lane';
import { settleAgainstTrip } from './stranded';

const MAX_SERVER_ERRORS = 5;
const TRANSIENT_CLIENT_ERRORS = [408, 429];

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
  const { outbox, api } = courier;
  if (!(error instanceof ApiFailure)) throw error;

  if (isRefusal(error)) {
    if (isTripEntry(entry) && (await settleAgainstTrip(courier, entry))) return;
  } else if (error.code !== 'too_large') {
    if (error.problem?.status !== 500 && !(await isBlockedByProxy(api, error))) throw error;
    const serverErrors = entry.serverErrors + 1;
    await outbox.mark([entry.id], { serverErrors });
    if (serverErrors < MAX_SERVER_ERRORS) throw error;
  }
  await outbox.mark([entry.id], { state: 'refused', reason: describeFailure(error) });
}

/** True if a proxy rejects this request but passes others. A captive portal rejects them all. */
async function isBlockedByProxy(
  api: Courier['api'],
  { proxyStatus = 0 }: ApiFailure,
): Promise<boolean> {
  if (!inRange(proxyStatus, 400, 500) || TRANSIENT_CLIENT_ERRORS.includes(proxyStatus))
    return false;
  return api.call('checkHealth', {}).then(
    () => true,
    () => false,
  );
}

function describeFailure({ code, problem }: ApiFailure): Phrase {
  if (!problem) return { key: code === 'too_large' ? 'problems.too_large' : 'outbox.blocked' };
  const { fields = {}, detail = '' } = problem;
  return { key: 'outbox.refusedBecause', values: { reason: Object.values(fields)[0] ?? detail } };
}
