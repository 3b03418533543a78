import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDesk } from './use-is-desk';

/** Wraps a tab's screen. The tab bar or sidebar keeps clear of its own edge, so the screen need not. */
export function AboveTabBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const remaining = useMemo(
    () => ({ ...insets, [isDesk ? 'left' : 'bottom']: 0 }),
    [insets, isDesk],
  );
  return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}
