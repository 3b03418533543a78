import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { endpoints } from '@wayload/core';
import { useEffect } from 'react';
import { useApi, useIsOffline, type Api } from '../../api';
import { useDevice } from '../../device/device';
import type { EventStream, StreamRequest } from '../../device/event-stream';
import { absorbPosition } from '../tracking/absorb-position';
import { keepListening } from './keep-listening';
import { pacedRefresh } from './paced-refresh';
import { useIsInFront } from './use-is-in-front';

const POLL_EVERY_MS = 30_000;
const TOPICS = new Set(Object.values(endpoints).map(({ topic }) => topic));

/** Keeps whatever is on screen current. */
export function LiveUpdates(): null {
  const api = useApi();
  const client = useQueryClient();
  const { eventStream } = useDevice();
  const offline = useIsOffline();
  // Hidden tabs let go, since a browser allows only six connections to a host.
  const inFront = useIsInFront();

  useEffect(() => {
    if (inFront && !offline) return followChanges(eventStream, api, client);
    return undefined;
  }, [eventStream, api, client, inFront, offline]);

  return null;
}

function followChanges(stream: EventStream, api: Api, client: QueryClient): () => void {
  const following = new AbortController();
  const refresh = pacedRefresh(client, following.signal);
  const catchUp = (): void => TOPICS.forEach((topic) => refresh({ topic }));
  let streaming = false;

  const request: StreamRequest = {
    origin: api.origin,
    headers: api.headers,
    signal: following.signal,
    onOpen() {
      streaming = true;
      catchUp();
    },
    onEvent: (event) =>
      event.topic === 'position' ? absorbPosition(client, event) : refresh(event),
  };
  void keepListening(stream, request, () => (streaming = false));
  const poll = setInterval(() => streaming || catchUp(), POLL_EVERY_MS);

  return () => {
    following.abort();
    clearInterval(poll);
  };
}
