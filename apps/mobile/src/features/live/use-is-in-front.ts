import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the app is in the background, or its tab is hidden. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
