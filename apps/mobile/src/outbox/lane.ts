import { problemIn } from '../api/failure';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/** Sends one thing. It rejects if it is to be tried again later. */
export type Delivery = () => Promise<void>;

export interface Lane {
  /** Looks for work, unless the lane is busy or backing off. */
  nudge(): void;
  /** Cuts a back-off short. */
  hurry(): void;
}

/** Makes deliveries one at a time, and backs off after a failure. */
export function openLane(next: () => Delivery | undefined, signal: AbortSignal): Lane {
  let busy = false;
  let failures = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    if (busy || pause !== undefined) return;
    busy = true;
    try {
      for (let deliver = next(); deliver && !signal.aborted; deliver = next()) {
        await deliver();
        failures = 0;
      }
    } catch (error) {
      // Without a session the lane stays shut. Signing in opens a new one.
      if (signal.aborted || problemIn(error)?.code === 'unauthenticated') return;
      pause = setTimeout(hurry, Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS));
    }
    busy = false;
  }

  function hurry(): void {
    clearTimeout(pause);
    pause = undefined;
    void run();
  }

  signal.addEventListener('abort', () => clearTimeout(pause));
  return { nudge: () => void run(), hurry };
}

/** The API's own, considered no. Every other failure may pass by itself. */
export function isRefusal(error: unknown): boolean {
  const status = problemIn(error)?.status;
  return status !== undefined && status < 500 && status !== 401 && status !== 429;
}
