import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { FixedPalette } from './theme';
import { palettes } from './tokens';

/** Provides the palette of the system's colour scheme, with one subscription for the subtree. */
export function SystemPalette({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <FixedPalette value={palette}>{children}</FixedPalette>;
}
