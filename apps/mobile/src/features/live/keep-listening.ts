import { HEARTBEAT_MS } from '@wayload/core';
import { delay, noop, random } from 'es-toolkit';
import type { EventStream, StreamRequest } from '../../device/event-stream';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Opens the stream again whenever it ends, until the request is aborted. */
export async function keepListening(
  stream: EventStream,
  request: StreamRequest,
  onDown: () => void = noop,
): Promise<void> {
  let pauseMs = FIRST_PAUSE_MS;
  while (!request.signal.aborted) {
    const began = Date.now();
    await stream.listen(request).catch(noop);
    onDown();

    if (Date.now() - began > HEARTBEAT_MS) pauseMs = FIRST_PAUSE_MS;
    // Spread out, so that a restarted server isn't met by everyone at once.
    await delay(random(pauseMs / 2, pauseMs * 1.5), request).catch(noop);
    pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
  }
}
