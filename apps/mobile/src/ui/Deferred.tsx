import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  children: ReactNode;
  /** Mounts `children` with their parent, so that only updates are deferred. */
  eager?: boolean;
}

/**
 * Renders `children` in the background, so that the first frame after an input does not wait for
 * them. Their props lag behind the parent's, so the parent must not control a text input in them.
 */
export function Deferred({ children, eager }: DeferredProps): ReactNode {
  return useDeferredValue(children, eager ? undefined : null);
}
