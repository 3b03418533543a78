import { API_HEADER, endpoints, HEARTBEAT_MS, type LiveEvent } from '@wayload/core';
import { debounce } from 'es-toolkit';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

const DEAD_AFTER_MS = 2.5 * HEARTBEAT_MS;

export interface StreamRequest {
  origin: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From now on no event is missed, until the stream ends. */
  onOpen?(): void;
  onEvent(event: LiveEvent): void;
}

export interface EventStream {
  /** Settles when the connection is over: refused, ended, broken, aborted or gone silent. */
  listen(request: StreamRequest): Promise<void>;
}

export const deviceEventStream: EventStream = {
  async listen({ origin, headers, signal, onOpen, onEvent }) {
    const connection = new AbortController();
    const expectMore = debounce(() => connection.abort(), DEAD_AFTER_MS, connection);
    const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as LiveEvent) });
    const decoder = new TextDecoder();

    try {
      expectMore();
      const response = await fetch(`${origin}/api${endpoints.streamEvents.path}`, {
        headers: { ...headers, Accept: endpoints.streamEvents.produces },
        credentials: 'same-origin',
        signal: AbortSignal.any([signal, connection.signal]),
      });
      if (!response.ok || !response.headers.has(API_HEADER) || !response.body) return;

      onOpen?.();
      const reader = response.body.getReader();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        expectMore();
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    } finally {
      connection.abort();
    }
  },
};
