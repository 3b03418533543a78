import type { WatchOtherTabs } from './other-tabs';

/** Every tab sees and sends the whole queue, in the same order and under the same keys. */
export const watchOtherTabs: WatchOtherTabs = (onWrite, signal) =>
  window.addEventListener('storage', ({ key, newValue }) => key && onWrite(key, newValue), {
    signal,
  });
