import type { QueryClient } from '@tanstack/react-query';
import { endpoints } from '@wayload/core';
import type { Api } from '../../api';
import type { EventStream, StreamRequest } from '../../device/event-stream';
import { cachePosition } from '../tracking/cache-position';
import { keepListening } from './keep-listening';
import { createThrottledRefresh } from './throttled-refresh';

const POLL_EVERY_MS = 30_000;
const TOPICS = new Set(Object.values(endpoints).map(({ topic }) => topic));

/** Keeps the cache current by the stream, or by polling while that is down. Returns a way to stop. */
export function followChanges(stream: EventStream, api: Api, client: QueryClient): () => void {
  const following = new AbortController();
  const scheduleRefresh = createThrottledRefresh(client, following.signal);
  const catchUp = (): void => TOPICS.forEach((topic) => scheduleRefresh({ topic }));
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
      event.topic === 'position' ? cachePosition(client, event) : scheduleRefresh(event),
  };
  void keepListening(stream, request, () => (streaming = false));
  const poll = setInterval(() => streaming || catchUp(), POLL_EVERY_MS);

  return () => {
    following.abort();
    clearInterval(poll);
  };
}
