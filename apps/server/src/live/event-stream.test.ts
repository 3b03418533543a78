import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createEventStream } from './event-stream';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Returns a stream that has just received a position, and the event data of each write. */
function openStreamWithPosition() {
  const writes = [];
  const response = { write: (chunk) => writes.push(chunk.match(/(?<=data: ).+/g)) };
  const stream = createEventStream(response, async () => true);
  stream.hear({ topic: 'position' }, 'first');
  vi.advanceTimersByTime(1);
  return { stream, writes };
}

test('positions that closely follow another share one later write', () => {
  const { stream, writes } = openStreamWithPosition();

  stream.hear({ topic: 'position' }, 'second');
  vi.advanceTimersByTime(1);
  stream.hear({ topic: 'position' }, 'third');
  vi.runAllTimers();

  expect(writes).toEqual([['first'], ['second', 'third']]);
});

test('a shipment event is written at once, after the buffered positions', () => {
  const { stream, writes } = openStreamWithPosition();

  stream.hear({ topic: 'position' }, 'second');
  stream.hear({ topic: 'shipments' }, 'third');
  vi.advanceTimersByTime(1);

  expect(writes).toEqual([['first'], ['second', 'third']]);
});
