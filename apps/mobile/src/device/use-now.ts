import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, read again often enough for "5 min ago" and "overdue" to stay true. */
export function useNow(): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
