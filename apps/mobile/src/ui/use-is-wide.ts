import { useEffectiveWidth } from './font-scale';
import { widths } from './tokens';

export function useIsWide(): boolean {
  return useEffectiveWidth() >= widths.wide;
}
