import { useEffect, useId } from 'react';
import { create } from 'zustand';

/**
 * Makes a hook that is true in the newest of its callers. The app and each open sheet have a
 * host for questions and toasts, as nothing outside a sheet can be shown above it on iOS.
 */
export function createUseIsTopmost(): () => boolean {
  const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useIsTopmost() {
    const id = useId();
    useEffect(() => {
      useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useHosts(({ ids }) => ids.at(-1) === id);
  };
}
