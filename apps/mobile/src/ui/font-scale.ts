import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { maxFontScales, widths } from './tokens';

/** The system's text size as a factor, for widths that must grow with their text. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, maxFontScales.body);
}

/** The window's width divided by the font scale, for breakpoints that hold with large text. */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / clamp(fontScale, 1, maxFontScales.body);
}

/** True below `widths.compact`, which needs enlarged text. Rows then omit their icons. */
export function useIsCompact(): boolean {
  return useEffectiveWidth() < widths.compact;
}
