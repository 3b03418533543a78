import { MINUTE_MS, Refusal } from '@wayload/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createRateLimiter } from './rate-limit';

test('a caller is refused until the one-minute window ends', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const limiter = createRateLimiter(1);
  const sendRequest = () => limiter.countRequest('user-id');
  sendRequest();

  vi.advanceTimersByTime(MINUTE_MS - 1);
  expect(sendRequest).toThrow(Refusal);
  vi.advanceTimersByTime(1);
  expect(sendRequest).not.toThrow();
});
