import { createParser } from 'eventsource-parser';
import { expect, onTestFinished } from 'vitest';

/** Opens someone's event stream until the test ends, and collects what it carries. */
export async function listen({ url }, { token }) {
  const hangUp = new AbortController();
  onTestFinished(() => hangUp.abort());
  const response = await fetch(`${url}/api/events`, {
    headers: { Authorization: `Bearer ${token}` },
    signal: hangUp.signal,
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
