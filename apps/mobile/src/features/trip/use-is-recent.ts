import { useEffect, useReducer } from 'react';

export const DOUBLE_TAP_MS = 1200;

/** Whether `at` was less than `ms` ago. The caller renders again when that ends. */
export function useIsRecent(at: string | undefined, ms: number): boolean {
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
  const msLeft = at ? ms - Math.abs(Date.now() - Date.parse(at)) : 0;

  useEffect(() => {
    if (msLeft <= 0) return;
    const timer = setTimeout(renderAgain, msLeft);
    return () => clearTimeout(timer);
  });
  return msLeft > 0;
}
