import { createParser } from 'eventsource-parser';
import { expect, onTestFinished, vi } from 'vitest';

/** Opens a user's event stream until the test ends, and collects its events. */
export async function listen({ url, headers }, { token }) {
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());
  const response = await fetch(`${url}/api/events`, {
    headers: { ...headers, Authorization: `Bearer ${token}` },
    signal: abortController.signal,
  });

  const events = [];
  let heartbeats = 0;
  const parser = createParser({
    onEvent: ({ data }) => events.push(JSON.parse(data)),
    onComment: () => heartbeats++,
  });
  const ended = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: parser.feed }))
    .catch(() => {});

  return {
    status: response.status,
    events,
    ended,
    heartbeats: () => heartbeats,
    hears: (event) =>
      expect.poll(() => events, { timeout: 10_000 }).toContainEqual(expect.objectContaining(event)),
  };
}

/** Retries `listen` until the server accepts the stream. */
export function reconnectStream(server, user) {
  return vi.waitUntil(
    async () => {
      const stream = await listen(server, user);
      return stream.status === 200 && stream;
    },
    { timeout: 15_000, interval: 200 },
  );
}
