import { mapValues, memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette, type Tone } from './tokens';

/** Gives everything inside it one palette, whatever the system's scheme. */
export const FixedPalette = createContext<Palette>(palettes.light);

export function usePalette(): Palette {
  return use(FixedPalette);
}

/** Makes a hook for styles that depend on the palette. They are built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const stylesFor = memoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}

export type ColorRole = 'primary' | 'secondary' | 'accent' | 'onAccent' | 'inverse' | Tone;

export const getColorsByRole = memoize((palette: Palette): Record<ColorRole, string> => ({
  ...mapValues(palette.tones, ({ text }) => text),
  primary: palette.text,
  secondary: palette.textSecondary,
  accent: palette.accentText,
  onAccent: palette.onAccent,
  inverse: palette.page,
}));

export function useColor(role: ColorRole): string {
  return getColorsByRole(usePalette())[role];
}
