import type { ServerResponse } from 'node:http';
import type { ChangeEvent } from '@wayload/core';
import { throttle } from 'es-toolkit';
import type { Subscriber } from '../platform/switchboard';

/** What may wait for a reader, beyond what the network has already taken. */
const MAX_BACKLOG_BYTES = 256 * 1024;
/** A large fleet sends hundreds of positions a second, and each write is a system call. */
const POSITION_FLUSH_INTERVAL_MS = 150;

const formatFrame = (json: string): string => `data: ${json}\n\n`;
const HEARTBEAT = ':\n\n';
const ACCOUNT_CHANGED = formatFrame(JSON.stringify({ topic: 'account' } satisfies ChangeEvent));

/** Writes server-sent events until `MAX_BACKLOG_BYTES` is exceeded or `isStillEntitled` is false. */
export function createEventStream(
  response: ServerResponse,
  isStillEntitled: () => Promise<boolean>,
): Subscriber {
  let bufferedFrames = '';
  let openChecks = 0;

  // Deferred, so that events that arrive together share one write.
  const scheduleFlush = (): void => void setImmediate(flush);
  const scheduleThrottledFlush = throttle(scheduleFlush, POSITION_FLUSH_INTERVAL_MS);

  function flush(): void {
    if (!bufferedFrames || openChecks > 0 || response.writableEnded) return;
    if (response.writableLength > MAX_BACKLOG_BYTES) return end();
    response.write(bufferedFrames);
    bufferedFrames = '';
  }

  /** Suspends writes until `isStillEntitled` resolves. */
  async function checkReader(): Promise<void> {
    openChecks++;
    if (!(await isStillEntitled())) return end(ACCOUNT_CHANGED);
    openChecks--;
    flush();
  }

  /** Destroys a `response` that has a backlog instead of draining it. */
  function end(lastFrame?: string): void {
    if (response.writableEnded) return;
    if (response.writableLength > 0) response.destroy();
    else response.end(lastFrame);
  }

  return {
    hear({ topic }, json) {
      bufferedFrames += formatFrame(json);
      if (topic === 'position' || topic === 'positions') scheduleThrottledFlush();
      else scheduleFlush();
      if (topic === 'account') void checkReader();
    },
    heartbeat() {
      bufferedFrames += HEARTBEAT;
      void checkReader();
    },
    end,
  };
}
