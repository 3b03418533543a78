import { useEffect, useState } from 'react';

/**
 * On unmount, focuses the element that had the focus before the first render. react-native-web's
 * modal records it later, when a field with `autoFocus` has already taken it.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
}
