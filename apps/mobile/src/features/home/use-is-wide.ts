import { useEffectiveWidth, widths } from '../../ui';

export function useIsWide(): boolean {
  return useEffectiveWidth() >= widths.wide;
}
